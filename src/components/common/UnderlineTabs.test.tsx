import { screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render';
import { setOperatingSystem } from '../../../test/setOperatingSystem';
import { UnderlineTabs } from './UnderlineTabs';

const options = [
  { value: 'posts', label: 'Posts' },
  { value: 'queue', label: 'Queue', badgeCount: 3 },
];

function renderTabs() {
  return renderComponent(
    <UnderlineTabs options={options} value="queue" onChange={jest.fn()} />,
  );
}

test('names the role and position of the selected tab on iOS', async () => {
  setOperatingSystem('ios');
  await renderTabs();
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
    'Queue, 3, tab, 2 of 2',
  );
});

test('gives the selected tab the tab role on Android', async () => {
  setOperatingSystem('android');
  await renderTabs();
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'Queue, 3',
  );
});
