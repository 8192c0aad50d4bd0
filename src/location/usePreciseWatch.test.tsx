import { CommonActions } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { renderComponent } from '../../test/render';
import { usePreciseWatch } from './usePreciseWatch';

function PreciseScreen() {
  usePreciseWatch();
  return null;
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('adds a precise watch while the screen is on top', async () => {
  const { platform } = await renderComponent(<PreciseScreen />);
  expect(platform.geolocation.watchModes).toContain('precise');
});

test('leaves only the low-power watch when another screen covers it', async () => {
  const { navigationRef, platform } = await renderComponent(<PreciseScreen />);
  act(() => navigationRef.dispatch(CommonActions.navigate('LocationPrompt')));
  expect(platform.geolocation.watchModes).toEqual(['lowPower']);
});

test('leaves no watch in the background', async () => {
  const { platform } = await renderComponent(<PreciseScreen />);
  act(() => focusManager.setFocused(false));
  expect(platform.geolocation.watchModes).toEqual([]);
});

test('starts no watch without the location permission', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');
  await renderComponent(<PreciseScreen />, { platform });
  expect(platform.geolocation.watchModes).toEqual([]);
});
