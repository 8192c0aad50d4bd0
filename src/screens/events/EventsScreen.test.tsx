import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { buildPage } from '../../../test/builders';
import { buildEvent } from '../../../test/eventBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import { EventsScreen } from './EventsScreen';

test('lists nearby events under their state', async () => {
  mockApi(
    'get',
    '/events/nearby',
    buildPage([
      buildEvent(),
      buildEvent({ state: 'upcoming' }),
      buildEvent({ state: 'upcoming' }),
    ]),
  );
  await renderComponent(<EventsScreen />);
  expect(
    await screen.findByRole('heading', { name: 'Happening now' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'Upcoming' })).toHaveLength(1);
});

test('opens an event from its card', async () => {
  const event = buildEvent();
  mockApi('get', '/events/nearby', buildPage([event]));
  const { user, navigations } = await renderComponent(<EventsScreen />);
  await user.press(await screen.findByRole('button', { name: /^Kites/ }));
  expect(navigations).toEqual([
    { name: 'Event', params: { eventId: event.id } },
  ]);
});

test('offers to create an event when none is nearby', async () => {
  mockApi('get', '/events/nearby', buildPage([]));
  const { user, navigations } = await renderComponent(<EventsScreen />);
  await user.press(
    await screen.findByRole('button', { name: 'Create an event' }),
  );
  expect(navigations).toEqual([{ name: 'EditEvent' }]);
});

test('offers a retry when the list fails to load', async () => {
  mockApiError('get', '/events/nearby', 'service_unavailable', 503);
  await renderComponent(<EventsScreen />);
  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

describe('without location', () => {
  function renderWithoutLocation() {
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'blocked');
    return renderComponent(<EventsScreen />, { platform });
  }

  it('asks for it on Nearby', async () => {
    const { user, platform } = await renderWithoutLocation();
    await user.press(screen.getByRole('button', { name: 'Turn on location' }));
    expect(platform.permissions.openSettingsCount).toBe(1);
  });

  it('still lists past events', async () => {
    const requests = mockApi(
      'get',
      '/events/joined',
      buildPage([buildEvent({ state: 'cancelled' })]),
    );
    const { user } = await renderWithoutLocation();
    await user.press(screen.getByRole('radio', { name: 'Past' }));
    expect(
      await screen.findByRole('button', { name: /Cancelled/ }),
    ).toBeOnTheScreen();
    expect(requests[0]?.query).toMatchObject({ period: 'past' });
  });
});
