import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render';
import { Button } from './Button';
import { PermissionDeniedState } from './PermissionDeniedState';
import { SearchField } from './SearchField';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('ignores a press on a loading button', async () => {
  const onPress = jest.fn();
  const { user } = await renderComponent(
    <Button label="Save" isLoading onPress={onPress} />,
  );
  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).not.toHaveBeenCalled();
});

test('counts a multi-code-point emoji as one character', async () => {
  await renderComponent(
    <TextField
      label="Caption"
      value={FAMILY_EMOJI.repeat(500)}
      maxGraphemes={500}
    />,
  );
  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
});

test('says by how much a text is too long', async () => {
  await renderComponent(
    <TextField
      label="Caption"
      value={FAMILY_EMOJI.repeat(501)}
      maxGraphemes={500}
    />,
  );
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That’s 1 character too long.',
  );
});

test('gives a field its error as its hint', async () => {
  await renderComponent(<TextField label="Name" value="" error="Required" />);
  expect(screen.getByHintText('Required')).toHaveAccessibleName('Name');
});

test('clears a search', async () => {
  const onChangeText = jest.fn();
  const { user } = await renderComponent(
    <SearchField label="Search" value="park" onChangeText={onChangeText} />,
  );
  await user.press(screen.getByRole('button', { name: 'Clear' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('exposes the selected segment', async () => {
  const options = [
    { value: 'local', label: 'Local' },
    { value: 'global', label: 'Global' },
  ];
  await renderComponent(
    <SegmentedControl
      label="Scope"
      options={options}
      value="global"
      onChange={jest.fn()}
    />,
  );
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
    'Global',
  );
});

test('flips a switch from anywhere in its row', async () => {
  const onChange = jest.fn();
  const { user } = await renderComponent(
    <SwitchRow title="Approve followers" value={false} onChange={onChange} />,
  );
  await user.press(screen.getByRole('switch', { name: 'Approve followers' }));
  expect(onChange).toHaveBeenCalledWith(true);
});

test('links a denied permission to Settings', async () => {
  const { user, platform } = await renderComponent(
    <PermissionDeniedState permission="camera" />,
  );
  await user.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(platform.permissions.openSettingsCount).toBe(1);
});
