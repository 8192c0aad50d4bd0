import { beforeAll, describe, expect, it } from 'vitest';

import { startTestServer } from '../test-server.js';
import {
  createPostScenario,
  type PostScenario,
  type PostState,
} from './post-scenario.js';
import { EVENT_READ_PATHS } from './read-paths/events.js';
import { LAYER_READ_PATHS } from './read-paths/layers.js';
import { LIVE_READ_PATHS } from './read-paths/live.js';
import { MAP_READ_PATHS } from './read-paths/map.js';
import { PEOPLE_READ_PATHS } from './read-paths/people.js';
import { PLACE_READ_PATHS } from './read-paths/places.js';
import { POST_READ_PATHS } from './read-paths/posts.js';
import type { ReadPath } from './read-paths/read-path.js';
import { isTextServed } from './responses.js';
import { listReaders, VIEWER_NAMES, type ViewerName } from './viewers.js';

/** `review`: only through the paths that serve the moderation queue. */
type Access = 'yes' | 'no' | 'review';

// prettier-ignore
const EXPECTED_ACCESS: Record<PostState, Access[]> = {
  //                  author follower pending former stranger blocked blocking editor
  public:            ['yes', 'yes',   'yes',  'yes', 'yes',   'no',   'no',    'yes'],
  followers:         ['yes', 'yes',   'no',   'no',  'no',    'no',   'no',    'no'],
  private:           ['yes', 'no',    'no',   'no',  'no',    'no',   'no',    'no'],
  reportedFollowers: ['yes', 'yes',   'no',   'no',  'no',    'no',   'no',    'review'],
  underReview:       ['yes', 'no',    'no',   'no',  'no',    'no',   'no',    'review'],
  removed:           ['no',  'no',    'no',   'no',  'no',    'no',   'no',    'no'],
  deleted:           ['no',  'no',    'no',   'no',  'no',    'no',   'no',    'no'],
  authorSuspended:   ['no',  'no',    'no',   'no',  'no',    'no',   'no',    'no'],
};
const POST_STATES = Object.keys(EXPECTED_ACCESS) as PostState[];

const READ_PATHS = [
  ...POST_READ_PATHS,
  ...MAP_READ_PATHS,
  ...PLACE_READ_PATHS,
  ...PEOPLE_READ_PATHS,
  ...LAYER_READ_PATHS,
  ...EVENT_READ_PATHS,
  ...LIVE_READ_PATHS,
];

function listExpectedReaders(
  state: PostState,
  { states = POST_STATES, servesReviewer }: ReadPath,
): ViewerName[] {
  return VIEWER_NAMES.filter((_name, index) => {
    const access = EXPECTED_ACCESS[state][index];
    return (
      states.includes(state) &&
      (access === 'yes' || (access === 'review' && servesReviewer))
    );
  });
}

const server = await startTestServer();

describe.each(POST_STATES)('a post in the state %s', state => {
  let scenario: PostScenario;

  beforeAll(async () => {
    const coordinate = {
      lat: 40.1,
      lng: 20.1 + 10 * POST_STATES.indexOf(state),
    };
    scenario = await createPostScenario(server, state, coordinate);
  });

  it.each(READ_PATHS)(
    'reaches only its audience through $name',
    async readPath => {
      const readers = await listReaders(scenario.viewers, viewer =>
        readPath.canRead(scenario, viewer),
      );
      expect(readers).toEqual(listExpectedReaders(state, readPath));
    },
  );

  it('is on its shared-link page only while public', async () => {
    const { id, caption } = scenario.post;
    expect(await isTextServed(server.anonymous, `/p/${id}`, caption)).toBe(
      state === 'public',
    );
  });
});
