import { act, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_POSITION } from '../../../dev/fakes/FakeGeolocation';
import { buildPage, buildPost } from '../../../test/builders';
import { findButton } from '../../../test/buttonQueries';
import {
  buildEventPin,
  buildMapEvent,
  buildPostPin,
} from '../../../test/mapBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { mockMap, renderMap } from '../../../test/renderMap';
import { findTab } from '../../../test/tabQueries';
import { STREET_ZOOM } from '../../components/map/mapGeometry';

jest.useFakeTimers();

describe('pins', () => {
  const postPin = buildPostPin();
  const livePin = buildPostPin({ type: 'live' });
  const eventPin = buildEventPin();

  it.each([
    ['Photo pin', 'Post', { postId: postPin.postId }],
    ['Live stream pin', 'LiveViewer', { postId: livePin.postId }],
    ['Event pin: Kite day', 'Event', { eventId: eventPin.eventId }],
  ])('a press on "%s" opens %s', async (label, name, params) => {
    mockMap({ pins: [postPin, livePin, eventPin] });
    const { user, navigations } = await renderMap();
    await user.press(await findButton(label));
    expect(navigations).toEqual([{ name, params }]);
  });

  it('a pick is named as one', async () => {
    mockMap({ pins: [buildPostPin({ editorPick: true })] });
    await renderMap();
    expect(await findButton('Photo pin, Editor’s pick')).toBeOnTheScreen();
  });

  it('a cluster that can separate zooms the map in', async () => {
    const bounds = {
      west: -122.4468,
      south: 37.769,
      east: -122.4464,
      north: 37.7694,
    };
    mockMap({
      pins: [buildPostPin({ postCount: 3, canSeparate: true, bounds })],
    });
    const { user, platform } = await renderMap();
    await user.press(await findButton('3 posts here'));
    expect(platform.map.viewport?.zoom).toBeGreaterThan(STREET_ZOOM + 2);
  });

  it('a cluster at one coordinate lists its own posts', async () => {
    const pin = buildPostPin({ postCount: 2 });
    mockMap({ pins: [pin] });
    mockApi('get', '/map/posts', ({ query }) =>
      buildPage(
        query.clusterKey === pin.clusterKey
          ? [buildPost({ caption: 'Inside the cluster' })]
          : [],
      ),
    );
    const { user } = await renderMap();
    await user.press(await findButton('2 posts here'));
    expect(await findButton(/Inside the cluster/)).toBeOnTheScreen();
  });

  it('a cluster is listed at the deepest zoom even if it could separate', async () => {
    mockMap({ pins: [buildPostPin({ postCount: 2, canSeparate: true })] });
    const { user, platform } = await renderMap();
    act(() => platform.map.setCamera({ center: DEFAULT_POSITION, zoom: 20 }));
    await user.press(await findButton('2 posts here'));
    expect(
      await screen.findByRole('heading', { name: '2 posts here' }),
    ).toBeOnTheScreen();
  });
});

describe('the floating card', () => {
  const post = buildPost();

  async function openCard() {
    mockMap({ pins: [buildPostPin({ postId: post.id })] });
    mockApi('get', '/posts/{id}', post);
    const result = await renderMap();
    await result.user.longPress(await findButton('Photo pin'));
    await screen.findByText('Verified here');
    return result;
  }

  it('saves the spot', async () => {
    const requests = mockApi('put', '/posts/{id}/save');
    const { user } = await openCard();
    await user.press(await findButton('Save spot'));
    await findButton('Saved');
    expect(requests.map(({ path }) => path.id)).toEqual([post.id]);
  });

  it('gives way to the sheet when it is closed', async () => {
    const { user } = await openCard();
    await user.press(await findButton('Close card'));
    expect(await findButton(/^Around you/)).toBeOnTheScreen();
  });

  it('says so when its post has been deleted', async () => {
    mockMap({ pins: [buildPostPin()] });
    mockApiError('get', '/posts/{id}', 'not_found', 404);
    const { user } = await renderMap();
    await user.longPress(await findButton('Photo pin'));
    expect(await screen.findByText(/may have been removed/)).toBeOnTheScreen();
  });

  it('"Show on map" moves the camera and Local to a distant post', async () => {
    const distantPost = buildPost({ lat: 38.72, lng: -9.14 });
    const { id: postId, lat, lng } = distantPost;
    const requests = mockMap();
    mockApi('get', '/posts/{id}', distantPost);
    const { navigationRef, platform } = await renderMap();

    act(() =>
      navigationRef.setParams({ target: { type: 'post', postId, lat, lng } }),
    );

    await findButton(/Last light/);
    expect(platform.map.viewport?.center).toEqual({ lat, lng });
    await waitFor(() =>
      expect(requests.at(-1)?.query).toMatchObject({
        scope: 'local',
        lat,
        lng,
      }),
    );
  });
});

describe('the sheet', () => {
  beforeEach(() => {
    mockMap({
      pins: [
        buildPostPin({ postCount: 67 }),
        buildPostPin({ type: 'live' }),
        buildEventPin(),
      ],
      posts: [buildPost({ kind: 'live', isLive: true, caption: 'Drums' })],
      events: [buildMapEvent()],
    });
  });

  it('counts what is in view', async () => {
    await renderMap();
    expect(
      await screen.findByText('67 posts · 1 live · 1 event'),
    ).toBeOnTheScreen();
  });

  it('opens a live stream from its card', async () => {
    const { user, navigations } = await renderMap();
    await user.press(await findButton(/Drums/));
    expect(navigations).toMatchObject([{ name: 'LiveViewer' }]);
  });

  it('reaches the list of events without a drag', async () => {
    const { user, navigations } = await renderMap();
    await user.press(await findButton(/Show list$/));
    await user.press(await findTab('Events'));
    await user.press(await findButton(/^Kite day, Happening now/));
    expect(navigations).toMatchObject([{ name: 'Event' }]);
  });

  it('loads the next page of its list', async () => {
    mockApi('get', '/map/posts', ({ query }) =>
      query.cursor
        ? buildPage([buildPost({ caption: 'Second page' })])
        : buildPage([buildPost()], 'cursor'),
    );
    const { user } = await renderMap();
    await findButton(/Last light/);
    await user.press(await findButton(/Show list$/));
    expect(await findButton(/Second page/)).toBeOnTheScreen();
  });
});
