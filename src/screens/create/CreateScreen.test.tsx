import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { DEFAULT_POSITION } from '../../../dev/fakes/FakeGeolocation';
import { listAnnouncements } from '../../../test/announcements';
import { buildPage } from '../../../test/builders';
import { getPositionNorth, loadStore } from '../../../test/draftBuilders';
import { buildEvent } from '../../../test/eventBuilders';
import { buildLayer } from '../../../test/layerBuilders';
import { buildStream } from '../../../test/liveBuilders';
import { mockApi, mockApiError, mockPendingApi } from '../../../test/mockApi';
import { buildPrivacyZone } from '../../../test/peopleBuilders';
import { setOnline } from '../../../test/render';
import { mockPublishing, renderComposer } from '../../../test/renderComposer';
import { setLocationPermission } from '../../location/locationStore';

let requests: ReturnType<typeof mockPublishing>;

beforeEach(() => {
  requests = mockPublishing();
});

async function enterCaption(caption: string) {
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText('Caption'), caption);
  });
}

async function waitForPostBody() {
  await waitFor(() => expect(requests.postRequests).toHaveLength(1));
  await act(async () => {});
  return requests.postRequests[0]?.body;
}

describe('posting', () => {
  it('posts the photo at a new fix with the suggested place name', async () => {
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await enterCaption('First figs');
    await screen.findByText('Cole Valley');
    await press('Drop pin here');
    expect(await waitForPostBody()).toMatchObject({
      caption: 'First figs',
      mediaId: 'media-1',
      placeName: 'Cole Valley',
      visibility: 'public',
      fix: { ...DEFAULT_POSITION, accuracyM: 8 },
    });
  });

  it('drops a NUL character from a pasted caption', async () => {
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await enterCaption('First\0 figs');
    await press('Drop pin here');
    expect(await waitForPostBody()).toMatchObject({ caption: 'First figs' });
  });

  it('leads to the post', async () => {
    const { press, takePhoto, navigations } = await renderComposer();
    await takePhoto();
    await press('Drop pin here');
    const postId = (await waitForPostBody())?.id;
    expect(navigations).toEqual([{ name: 'Post', params: { postId } }]);
  });

  it('announces each phase of the upload once', async () => {
    let sendResponse: (() => void) | undefined;
    mockApi(
      'post',
      '/media',
      () =>
        new Promise(
          resolve => (sendResponse = () => resolve({ id: 'media-1' })),
        ),
    );
    mockPendingApi('post', '/posts');
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press('Drop pin here');
    await screen.findByText('Uploading');
    await act(async () => sendResponse?.());
    await screen.findByText('Dropping your pin…');
    expect(listAnnouncements()).toEqual(['Uploading', 'Dropping your pin…']);
  });

  it('does not wait for the place name', async () => {
    mockPendingApi('get', '/places/reverse');
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press('Drop pin here');
    expect(await waitForPostBody()).toMatchObject({ placeName: null });
  });

  it('posts the place name that the user typed', async () => {
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press(/^Cole Valley/);
    fireEvent.changeText(await screen.findByLabelText('Place name'), 'Stall');
    await press('Done');
    await press('Drop pin here');
    expect(await waitForPostBody()).toMatchObject({ placeName: 'Stall' });
  });

  it('cannot post without media', async () => {
    await renderComposer();
    expect(
      screen.getByRole('button', { name: 'Add a photo to post' }),
    ).toBeDisabled();
  });

  it('cannot post a caption over 500 characters', async () => {
    await (await renderComposer()).takePhoto();
    await enterCaption('a'.repeat(501));
    expect(
      screen.getByRole('button', { name: 'Shorten the caption' }),
    ).toBeDisabled();
  });

  it('cannot send a refused file again', async () => {
    mockApiError('post', '/media', 'media_corrupt');
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press('Drop pin here');
    await screen.findByText(/That file is damaged/);
    expect(
      screen.getByRole('button', { name: 'Drop pin here' }),
    ).toBeDisabled();
  });

  it('shows upload progress', async () => {
    const uploadRequests = mockPendingApi('post', '/media');
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press('Drop pin here');
    await waitFor(() => expect(uploadRequests).toHaveLength(1));
    act(() =>
      uploadRequests[0]?.config.onUploadProgress?.({
        progress: 0.4,
        loaded: 4,
        bytes: 4,
        lengthComputable: true,
      }),
    );
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('queues the draft and closes while offline', async () => {
    const { press, takePhoto, hasGoneBack } = await renderComposer();
    await takePhoto();
    setOnline(false);
    await press('Drop pin here');
    expect(await screen.findByText(/back online/)).toBeOnTheScreen();
    expect(hasGoneBack()).toBe(true);
  });

  it('submits the post to the chosen Layer', async () => {
    const layer = buildLayer({ name: 'Golden hour' });
    mockApi('get', '/layers', buildPage([layer]));
    mockApi('get', '/events/postable', { items: [] });
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press(/^Add to a Layer or event/);
    await press(/^Golden hour/, 'radio');
    await press('Done');
    await press('Drop pin here');
    expect(await waitForPostBody()).toMatchObject({ layerId: layer.id });
  });

  it('does not offer an event that is over 500 m away', async () => {
    const event = buildEvent({ title: 'Kite day' });
    mockApi('get', '/layers', buildPage([]));
    mockApi('get', '/events/postable', {
      items: [{ event, distanceM: 800, isInRange: false }],
    });
    const { press } = await renderComposer();
    await press(/^Add to a Layer or event/);
    expect(
      await screen.findByRole('radio', { name: /^Kite day/ }),
    ).toBeDisabled();
  });

  it('offers to post without an event that refuses the post', async () => {
    const event = buildEvent({ title: 'Kite day' });
    mockApi('get', '/events/{id}', event);
    mockApiError('post', '/posts', 'event_not_ongoing');
    const { press, takePhoto } = await renderComposer({ eventId: event.id });
    await screen.findByText('Kite day');
    await takePhoto();
    await press('Drop pin here');
    await screen.findByRole('alert');

    requests = mockPublishing();
    await press('Post without the event');
    expect(await waitForPostBody()).not.toHaveProperty('eventId');
  });
});

describe('location', () => {
  it('shows the live accuracy', async () => {
    const { platform } = await renderComposer();
    act(() => platform.geolocation.setFix({ accuracyM: 300 }));
    expect(screen.getByText('within 300 m')).toBeOnTheScreen();
  });

  it('refuses a photo that was taken 400 m away', async () => {
    const { press, takePhoto, platform } = await renderComposer();
    await takePhoto();
    act(() => platform.geolocation.setFix(getPositionNorth(400)));
    await press('Drop pin here');
    expect(await screen.findByText(/Go back to within 250/)).toBeOnTheScreen();
    expect(requests.uploadRequests).toEqual([]);
  });

  it('posts nothing when verification is cancelled', async () => {
    const { press, takePhoto, platform } = await renderComposer();
    await takePhoto();
    act(() => platform.geolocation.setFix({ accuracyM: 300 }));
    await press('Drop pin here');
    await press('Cancel');
    await act(async () => platform.geolocation.setFix({ accuracyM: 8 }));
    expect(requests.uploadRequests).toEqual([]);
  });

  it('links to Settings when location is blocked', async () => {
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'blocked');
    const { press } = await renderComposer(undefined, platform);
    await press('Open Settings');
    expect(platform.permissions.openSettingsCount).toBe(1);
  });

  it('drops the permission error once location is allowed in Settings', async () => {
    const platform = createFakePlatform();
    platform.permissions.setStatus('location', 'blocked');
    const { press, takePhoto } = await renderComposer(undefined, platform);
    await takePhoto();
    await press('Drop pin here');
    await screen.findByText(/^Posting needs your location/);
    await act(async () => setLocationPermission('granted'));
    expect(screen.queryByText(/^Posting needs your location/)).toBeNull();
  });
});

describe('visibility', () => {
  const mockZone = () =>
    mockApi('get', '/me/privacy-zones', { items: [buildPrivacyZone()] });

  it('starts with the last choice', async () => {
    const { press } = await renderComposer();
    await press(/^Public/);
    await press(/^Followers/, 'radio');
    screen.unmount();
    await renderComposer();
    expect(
      screen.getByRole('button', { name: /^Followers/ }),
    ).toBeOnTheScreen();
  });

  it('stays Private in a privacy zone when the warning is declined', async () => {
    mockZone();
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press(/^Private/);
    await press(/^Public/, 'radio');
    await press('Cancel');
    await press('Drop pin here');
    expect(await waitForPostBody()).toMatchObject({ visibility: 'private' });
  });

  it('is wider in a privacy zone once the warning is accepted', async () => {
    mockZone();
    const { press, takePhoto } = await renderComposer();
    await takePhoto();
    await press(/^Private/);
    await press(/^Public/, 'radio');
    await press('Share anyway');
    await press('Drop pin here');
    expect(await waitForPostBody()).toMatchObject({ visibility: 'public' });
  });

  it('warns when the first fix turns out to be in a privacy zone', async () => {
    mockZone();
    const platform = createFakePlatform();
    platform.geolocation.setHasSignal(false);
    const { press, takePhoto } = await renderComposer(undefined, platform);
    await takePhoto();
    await press('Drop pin here');
    await act(async () => platform.geolocation.setHasSignal(true));
    expect(await screen.findByText('Share a spot in Home?')).toBeOnTheScreen();
    expect(requests.uploadRequests).toEqual([]);
  });
});

describe('closing', () => {
  it('closes an empty form without a question', async () => {
    const { press, hasGoneBack } = await renderComposer();
    await press('Close');
    expect(hasGoneBack()).toBe(true);
  });

  it('posts nothing when a fix arrives during the question', async () => {
    const { press, takePhoto, platform } = await renderComposer();
    await takePhoto();
    act(() => platform.geolocation.setFix({ accuracyM: 300 }));
    await press('Drop pin here');
    await press('Close');
    await screen.findByText('Keep this draft?');
    await act(async () => platform.geolocation.setFix({ accuracyM: 8 }));
    expect(requests.uploadRequests).toEqual([]);
  });

  it.each([
    [/^Save draft/, 1],
    [/^Discard/, 0],
  ])('the answer %s leaves %d drafts', async (answer, expectedCount) => {
    const { press, takePhoto, hasGoneBack, platform } = await renderComposer();
    await takePhoto();
    await press('Close');
    await press(answer);
    await waitFor(() => expect(hasGoneBack()).toBe(true));
    const store = await loadStore(platform.fileSystem);
    expect(store.listDrafts()).toHaveLength(expectedCount);
  });
});

describe('going live', () => {
  it('starts a stream at a verified fix', async () => {
    const streamRequests = mockPendingApi('post', '/live');
    const { press } = await renderComposer({ kind: 'live' });
    await press('Go live');
    await waitFor(() => expect(streamRequests).toHaveLength(1));
    expect(streamRequests[0]?.body.fix).toMatchObject(DEFAULT_POSITION);
  });

  it('hands the started stream to the broadcaster', async () => {
    const streamRequests = mockApi('post', '/live', buildStream());
    const { press, navigations } = await renderComposer({ kind: 'live' });
    await press('Go live');
    await waitFor(() =>
      expect(navigations).toEqual([
        {
          name: 'LiveBroadcast',
          params: { postId: streamRequests[0]?.body.id },
        },
      ]),
    );
  });

  it('starts no stream once another screen covers Create', async () => {
    const streamRequests = mockPendingApi('post', '/live');
    const { press, platform, navigationRef } = await renderComposer({
      kind: 'live',
    });
    act(() => platform.geolocation.setFix({ accuracyM: 300 }));
    await press('Go live');
    act(() => navigationRef.navigate('LocationPrompt'));
    await act(async () => platform.geolocation.setFix({ accuracyM: 8 }));
    expect(streamRequests).toEqual([]);
  });

  it('is unavailable offline', async () => {
    await renderComposer({ kind: 'live' });
    setOnline(false);
    expect(screen.getByRole('button', { name: 'Go live' })).toBeDisabled();
  });
});
