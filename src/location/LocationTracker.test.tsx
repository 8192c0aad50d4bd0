import { act, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { renderComponent } from '../../test/render';
import { getCurrentPosition, useDistanceText } from './position';

const origin = { lat: 37.77, lng: -122.44 };

function Distance() {
  return <Text>{useDistanceText({ ...origin, lat: 37.78 }) ?? 'unknown'}</Text>;
}

async function renderDistance() {
  const platform = createFakePlatform();
  await renderComponent(<Distance />, { platform });
  act(() => platform.geolocation.setFix(origin));
  return platform;
}

test('shows the distance from the latest fix', async () => {
  await renderDistance();
  expect(screen.getByText('1.1 km')).toBeOnTheScreen();
});

test('ignores jitter of a few metres', async () => {
  const { geolocation } = await renderDistance();
  const position = getCurrentPosition();
  act(() => geolocation.setFix({ ...origin, lat: origin.lat + 0.00003 }));
  expect(getCurrentPosition()).toBe(position);
});

test('forgets the position when the app returns with the permission revoked', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { permissions } = await renderDistance();
  permissions.setStatus('location', 'blocked');
  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(screen.getByText('unknown')).toBeOnTheScreen();
});
