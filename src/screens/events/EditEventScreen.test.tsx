import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/FakeGeolocation';
import { findButton } from '../../../test/buttonQueries';
import { buildEvent } from '../../../test/eventBuilders';
import { buildPlaceSummary } from '../../../test/mapBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { EventDetails } from '../../api/eventsApi';
import { EditEventScreen } from './EditEventScreen';

const BERLIN = buildPlaceSummary({ name: 'Berlin', lat: 52.52, lng: 13.405 });

function pickTime(label: string, time: string) {
  fireEvent(screen.getByLabelText(label), 'change', new Date(time));
}

async function renderEditor(event?: EventDetails) {
  mockApi('get', '/events/time-zone', ({ query }) => ({
    timeZone: query.lng > 0 ? 'Europe/Berlin' : 'America/Los_Angeles',
  }));
  mockApi('get', '/places/reverse', { name: 'Haight-Ashbury' });
  const result = await renderScreen(EditEventScreen, {
    name: 'EditEvent',
    params: { eventId: event?.id },
  });
  const pressButton = async (name: string | RegExp) =>
    result.user.press(await findButton(name));
  return { ...result, pressButton };
}

async function renderCompletedForm() {
  const result = await renderEditor();
  await result.user.paste(screen.getByLabelText('Title'), 'Sketch club');
  await result.pressButton('Where I am');
  await result.pressButton('Use this spot');
  await screen.findByDisplayValue('Haight-Ashbury');
  return result;
}

/** Completes the form with a searched venue in Berlin, at 20:00 on a day in July. */
async function renderBerlinForm() {
  mockApi('get', '/places/search', { items: [BERLIN] });
  const result = await renderCompletedForm();
  await result.pressButton('Search');
  await result.user.paste(
    await screen.findByLabelText('Search places'),
    'Berlin',
  );
  await result.pressButton(/^Berlin/);
  await screen.findByText(/^Times are local to the venue/);
  pickTime('Start date', '2099-07-10T12:00:00+02:00');
  pickTime('Start time', '2099-07-10T20:00:00+02:00');
  return result;
}

describe('a new event', () => {
  it('opens after its creation', async () => {
    const event = buildEvent();
    mockApi('post', '/events', event);
    const { pressButton, navigations } = await renderCompletedForm();
    await pressButton('Create event');
    await waitFor(() =>
      expect(navigations).toEqual([
        { name: 'Event', params: { eventId: event.id } },
      ]),
    );
  });

  it("is created at the user's position", async () => {
    const requests = mockApi('post', '/events', buildEvent());
    const { pressButton } = await renderCompletedForm();
    await pressButton('Create event');
    await screen.findByText('Event created');
    expect(requests[0]?.body).toMatchObject({
      title: 'Sketch club',
      placeName: 'Haight-Ashbury',
      ...DEFAULT_POSITION,
    });
  });

  it('takes a fix that arrives after the map has opened', async () => {
    const requests = mockApi('post', '/events', buildEvent());
    const { user, platform, pressButton } = await renderEditor();
    const expectedLat = DEFAULT_POSITION.lat + 0.0008;
    await user.paste(screen.getByLabelText('Title'), 'Sketch club');
    await pressButton('Where I am');
    await findButton('Event pin');
    act(() => platform.geolocation.setFix({ lat: expectedLat }));
    await pressButton('Use this spot');
    await screen.findByDisplayValue('Haight-Ashbury');
    await pressButton('Create event');
    await screen.findByText('Event created');
    expect(requests[0]?.body.lat).toBe(expectedLat);
  });

  it('takes the position of a dragged pin', async () => {
    const requests = mockApi('post', '/events', buildEvent());
    const { pressButton } = await renderCompletedForm();
    await pressButton('Move pin');
    fireEvent(await findButton('Event pin'), 'dragEnd', {
      lat: 37.77,
      lng: -122.447,
    });
    await pressButton('Use this spot');
    await pressButton('Create event');
    await screen.findByText('Event created');
    expect(requests[0]?.body).toMatchObject({ lat: 37.77, lng: -122.447 });
  });

  it("is timed in a searched venue's zone", async () => {
    const requests = mockApi('post', '/events', buildEvent());
    const { pressButton } = await renderBerlinForm();
    await pressButton('Create event');
    await screen.findByText('Event created');
    expect(requests[0]?.body.startAt).toBe('2099-07-10T18:00:00.000Z');
  });

  it("labels the venue's zone as it is on the event's date", async () => {
    await renderBerlinForm();
    expect(screen.getByText(/\(CEST\)/)).toBeOnTheScreen();
  });

  it('names each missing field', async () => {
    const { pressButton } = await renderEditor();
    await pressButton('Create event');
    expect(screen.getByText('Give your event a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose where it happens.')).toBeOnTheScreen();
  });

  it('refuses an end before the start', async () => {
    await renderEditor();
    pickTime('End date', '2020-01-01T12:00:00Z');
    expect(
      screen.getByText('The end must be after the start.'),
    ).toBeOnTheScreen();
  });

  it('is sent again with the same id after a failure', async () => {
    const requests = mockApiError(
      'post',
      '/events',
      'service_unavailable',
      503,
    );
    const { pressButton } = await renderCompletedForm();
    await pressButton('Create event');
    await screen.findByRole('alert');
    await pressButton('Create event');
    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });

  it('is not discarded without a question', async () => {
    const { user, pressButton, hasGoneBack } = await renderEditor();
    await user.paste(screen.getByLabelText('Title'), 'Sketch club');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(hasGoneBack()).toBe(false);
  });
});

describe('an existing event', () => {
  it('keeps its exact times when only the title changes', async () => {
    const event = buildEvent({ isOrganizer: true });
    mockApi('get', '/events/{id}', event);
    const requests = mockApi('patch', '/events/{id}', event);
    const { user, pressButton, hasGoneBack } = await renderEditor(event);
    await user.paste(await screen.findByLabelText('Title'), 'More kites');
    await pressButton('Save changes');
    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(requests[0]?.body).toMatchObject({
      title: 'More kites',
      startAt: event.startAt,
      endAt: event.endAt,
    });
  });

  it('has a fixed time and pin once it has ended', async () => {
    const event = buildEvent({ isOrganizer: true, state: 'ended' });
    mockApi('get', '/events/{id}', event);
    await renderEditor(event);
    await screen.findByLabelText('Title');
    expect(screen.queryByLabelText('Start date')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Move pin' })).toBeNull();
  });
});
