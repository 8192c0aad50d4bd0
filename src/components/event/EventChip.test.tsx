import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/eventBuilders';
import { mockApi } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import { EventChip } from './EventChip';

test('opens the event that it names', async () => {
  const event = buildEvent();
  mockApi('get', '/events/{id}', event);
  const { user, navigations } = await renderComponent(
    <EventChip eventId={event.id} />,
  );
  await user.press(await screen.findByRole('button', { name: event.title }));
  expect(navigations).toEqual([
    { name: 'Event', params: { eventId: event.id } },
  ]);
});
