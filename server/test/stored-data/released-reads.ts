import { expect, it } from 'vitest';

import { downloadFile } from '../factories/media.js';
import type { TestServer } from '../test-server.js';
import { toId } from './released-data.js';

/** The viewer's handle, a path in which `{name}` is a row's id, and the body that release 1.0 answers. */
type Read = [string, string, object];

const NOT_FOUND = { code: 'not_found' };

function buildUserList(...handles: string[]) {
  return { items: handles.map(handle => ({ handle })) };
}

function buildIdList(...names: string[]) {
  return { items: names.map(name => ({ id: toId(name) })) };
}

// prettier-ignore
const READS: Read[] = [
  ['ana', '/me', {
    email: 'ana@example.com', handle: 'ana', displayName: 'Ana García', bio: 'Murals 🎨',
    approvesFollowers: true, isEditor: false, createdAt: '2027-01-01T00:00:00.000Z',
  }],
  ['ben', '/users/{ana}', { followState: 'active', followerCount: 1, postCount: 3 }],
  ['ben', '/users/search?query=garcia', buildUserList('ana')],
  ['ana', '/me/follow-requests', buildUserList('cleo')],
  ['ana', '/me/blocks', buildUserList('dev')],
  ['ana', '/me/privacy-zones', { items: [{ name: 'Home', lat: 37.76, lng: -122.43, radiusM: 200 }] }],

  ['ben', '/posts/{photo}', {
    kind: 'photo', caption: 'First figs 👨‍👩‍👧‍👦', author: { handle: 'ana' }, visibility: 'public',
    lat: 37.7694, lng: -122.4462, accuracyM: 8.5, placeName: 'Fig Tree Corner', placeId: toId('place'),
    width: 800, height: 600, thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI', editorPick: true, isSaved: true,
    fixAt: '2027-01-06T09:59:30.000Z', createdAt: '2027-01-06T10:00:00.000Z', editedAt: '2027-01-06T11:00:00.000Z',
  }],
  ['ben', '/posts/{voice}', { kind: 'voice', durationSec: 12.5, waveform: [0, 40, 100] }],
  ['ben', '/posts/{video}', { kind: 'video', durationSec: 8, eventId: toId('event') }],
  ['cleo', '/posts/{voice}', NOT_FOUND],
  ['dev', '/posts/{photo}', NOT_FOUND],
  ['ben', '/me/saved-spots', buildIdList('photo')],
  ['ben', '/picks', buildIdList('photo')],

  // The map reads a small view from the posts, and a large one from aggregates.
  ['ben', '/map?bbox=-122.449,37.765,-122.444,37.774', { postCount: 4 }],
  ['cleo', '/map?bbox=-180,-85,180,85', { postCount: 3 }],
  ['ben', '/places/search?query=fig tree', buildIdList('place')],
  ['ben', '/places/{place}/posts', buildIdList('photo')],
  ['ben', '/me/followed-places', buildIdList('place')],

  ['ben', '/layers/{layer}', {
    name: 'Haight walls', type: 'regional', theme: 'Street art', rules: 'No tags', approvalMode: 'manual',
    bbox: [-123, 37, -122, 38], postCount: 1, followerCount: 1,
  }],
  ['ben', '/layers?list=followed', buildIdList('layer')],
  ['ben', '/layers/{layer}/posts', buildIdList('photo')],
  ['ana', '/layers/{layer}/submissions', { items: [{ post: { id: toId('video') } }] }],
  ['ana', '/layers/{layer}/moderators', { items: [{ role: 'owner' }, { role: 'co', state: 'invited' }] }],

  ['ana', '/events/{event}', {
    title: 'Mural walk, new route', description: 'Bring a camera', rules: 'Be kind', state: 'ongoing',
    placeName: 'The Panhandle', timeZone: 'America/Los_Angeles', visibility: 'private', slowModeSec: 30,
    startAt: '2027-01-05T18:00:00.000Z', endAt: '2027-01-20T18:00:00.000Z', attendeeCount: 2,
    inviteToken: 'RcwWHZbhPc5GXhBixqcHhw',
  }],
  ['cleo', '/events/{event}', { title: 'Mural walk', attendanceState: 'banned' }],
  ['ben', '/events/joined', buildIdList('event')],
  ['ben', '/events/{event}/streams', buildIdList('replay')],
  ['ben', '/live/{replay}', {
    state: 'ended', hasReplay: true, rotationDeg: 90, pauses: [{ positionMs: 2000, durationMs: 10_000 }],
  }],
  ['ana', '/chats/event/{event}/changes?afterSequence=0', {
    messages: [{ text: 'Where do we meet?', sender: { handle: 'ben' } }],
    deletedMessageIds: [toId('deletedMessage')], lastSequence: 3,
  }],
  ['ana', '/chats/stream/{replay}/messages', { items: [{ text: 'Bravo', sentAt: '2027-01-09T00:00:03.000Z' }] }],

  ['ana', '/notifications', {
    items: [{ type: 'layer_submission', isRead: false }, { type: 'follow_request', isRead: true }],
  }],
  ['ana', '/notifications/preferences', { mutedTypes: ['live_started'] }],
  ['editor', '/moderation/queue', { items: [{ targetId: toId('video'), reasons: [{ reason: 'spam' }] }] }],
  ['editor', '/moderation/actions', { items: [{ type: 'pick', targetId: toId('photo') }] }],
];

/** A path, the property of its body that holds a URL, and the content of that file. */
const FILE_READS = [
  ['/users/{ana}', 'avatarUrl', 'avatarMedia thumbnail.jpg'],
  ['/posts/{photo}', 'mediaUrl', 'photoMedia file.jpg'],
  ['/posts/{photo}', 'thumbUrl', 'photoMedia thumbnail.jpg'],
  ['/posts/{voice}', 'mediaUrl', 'voiceMedia file.m4a'],
  ['/posts/{video}', 'mediaUrl', 'videoMedia file.mp4'],
  ['/posts/{replay}', 'mediaUrl', 'replayMedia file.mp4'],
];

/** Declares a test for each read of the data of release 1.0. */
export function declareReleasedReadTests(server: TestServer): void {
  async function fetchBody(handle: string, path: string) {
    const response = await server.anonymous
      .get(path.replace(/\{(\w+)\}/g, (_match, name: string) => toId(name)))
      .auth(handle, { type: 'bearer' });
    return response.body as Record<string, unknown>;
  }

  it.each(READS)(
    'answers %s at %s as before',
    async (handle, path, expectedBody) => {
      expect(await fetchBody(handle, path)).toMatchObject(expectedBody);
    },
  );

  it.each(FILE_READS)(
    'serves the file of %s at its %s',
    async (path, urlName, expectedContent) => {
      const body = await fetchBody('ben', path);
      expect(String(await downloadFile(String(body[urlName])))).toBe(
        expectedContent,
      );
    },
  );
}
