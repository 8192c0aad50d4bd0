import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeGeolocation';
import { answerDialog } from '../../../test/answerDialog';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { buildPrivacyZone } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import { privacyZoneKeys } from '../../api/privacyZonesApi';
import { EditPrivacyZoneScreen } from './EditPrivacyZoneScreen';

const home = buildPrivacyZone({ lat: 10, lng: 20, radiusM: 300 });

async function renderEditor(zoneId?: string, platform = createFakePlatform()) {
  mockApi('get', '/me/privacy-zones', { items: [home] });
  const rendered = await renderScreen(EditPrivacyZoneScreen, {
    name: 'EditPrivacyZone',
    params: { zoneId },
    platform,
  });
  const nameField = await screen.findByLabelText('Name');
  const pressButton = (name: string) =>
    rendered.user.press(screen.getByRole('button', { name }));
  return { ...rendered, nameField, pressButton };
}

test('a new zone starts around the user', async () => {
  const requests = mockApi('post', '/me/privacy-zones', home);
  const { nameField, pressButton } = await renderEditor();
  fireEvent.changeText(nameField, ' School ');

  await pressButton('Save zone');

  await screen.findByText('Zone saved');
  expect(requests[0]?.body).toEqual({
    name: 'School',
    ...DEFAULT_POSITION,
    radiusM: 200,
  });
});

test('a new zone follows a later fix', async () => {
  const requests = mockApi('post', '/me/privacy-zones', home);
  const { nameField, platform, pressButton } = await renderEditor();
  const lat = DEFAULT_POSITION.lat + 0.001;
  fireEvent.changeText(nameField, 'Home');

  act(() => platform.geolocation.setFix({ lat }));
  await pressButton('Save zone');

  await screen.findByText('Zone saved');
  expect(requests[0]?.body).toMatchObject({ lat });
});

test('a new zone that the user placed ignores a later fix', async () => {
  const requests = mockApi('post', '/me/privacy-zones', home);
  const { nameField, platform, pressButton } = await renderEditor();
  fireEvent.changeText(nameField, 'Home');
  fireEvent.press(screen.getByTestId('map'), { lat: 11, lng: 21 });

  act(() => platform.geolocation.setFix({ lat: DEFAULT_POSITION.lat + 0.001 }));
  await pressButton('Save zone');

  await screen.findByText('Zone saved');
  expect(requests[0]?.body).toMatchObject({ lat: 11, lng: 21 });
});

test('a tap on the map moves a zone', async () => {
  const requests = mockApi('put', '/me/privacy-zones/{id}', home);
  const { pressButton } = await renderEditor(home.id);

  fireEvent.press(screen.getByTestId('map'), { lat: 11, lng: 21 });
  await pressButton('Save zone');

  await screen.findByText('Zone saved');
  expect(requests[0]?.body).toMatchObject({ lat: 11, lng: 21 });
});

test('a screen reader’s swipe widens a zone by one step', async () => {
  const requests = mockApi('put', '/me/privacy-zones/{id}', home);
  const { pressButton } = await renderEditor(home.id);

  fireEvent(
    screen.getByRole('adjustable', { name: 'Radius' }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'increment' },
    },
  );
  await pressButton('Save zone');

  await screen.findByText('Zone saved');
  expect(requests[0]?.body).toMatchObject({ radiusM: 400 });
});

test('a saved zone applies even if the list cannot reload', async () => {
  const school = buildPrivacyZone({ id: 'zone-school', name: 'School' });
  mockApi('post', '/me/privacy-zones', school);
  const { nameField, pressButton, queryClient } = await renderEditor();
  mockPendingApi('get', '/me/privacy-zones');
  fireEvent.changeText(nameField, 'School');

  await pressButton('Save zone');

  await screen.findByText('Zone saved');
  expect(queryClient.getQueryData(privacyZoneKeys.list)).toEqual([
    home,
    school,
  ]);
});

test('a zone needs a name', async () => {
  const { pressButton } = await renderEditor();

  await pressButton('Save zone');

  expect(screen.getByText('Give this zone a name.')).toBeOnTheScreen();
});

test('a zone needs a centre', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');
  const { pressButton } = await renderEditor(undefined, platform);

  await pressButton('Save zone');

  expect(screen.getByText('Tap the map to place the zone.')).toBeOnTheScreen();
});

test('a failed save stays on the form', async () => {
  mockApiError('put', '/me/privacy-zones/{id}', 'network');
  const { pressButton, hasGoneBack } = await renderEditor(home.id);

  await pressButton('Save zone');

  await screen.findByRole('alert');
  expect(hasGoneBack()).toBe(false);
});

test('a zone is deleted once confirmed', async () => {
  const requests = mockApi('delete', '/me/privacy-zones/{id}');
  const { pressButton } = await renderEditor(home.id);

  await pressButton('Delete zone');
  await answerDialog('Delete “Home”?', 'Delete');

  await screen.findByText('Zone deleted');
  expect(requests[0]?.path).toEqual({ id: home.id });
});
