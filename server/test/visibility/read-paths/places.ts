import type { PostScenario } from '../post-scenario.js';
import { isTextServed } from '../responses.js';
import {
  detectByCaption,
  detectByCount,
  PUBLIC_POST_STATES,
  type ReadPath,
} from './read-path.js';

function detectByPlaceName(
  buildPath: (scenario: PostScenario) => string,
): ReadPath['canRead'] {
  return (scenario, viewer) =>
    isTextServed(
      viewer.api,
      buildPath(scenario),
      String(scenario.post.placeName),
    );
}

const getPlacePath = ({ post }: PostScenario) =>
  `/places/${String(post.placeId)}`;

const READ_PATHS: ReadPath[] = [
  {
    name: 'place search',
    canRead: detectByPlaceName(
      ({ post }) => `/places/search?query=${String(post.placeName)}`,
    ),
  },
  {
    name: 'reverse lookup',
    canRead: detectByPlaceName(
      ({ post }) => `/places/reverse?lat=${post.lat}&lng=${post.lng}`,
    ),
  },
  { name: 'place', canRead: detectByPlaceName(getPlacePath) },
  { name: 'place count', canRead: detectByCount(getPlacePath) },
  {
    name: 'place posts',
    canRead: detectByCaption(scenario => `${getPlacePath(scenario)}/posts`),
  },
];

/** A place that posts name exists only while one of them is public. */
export const PLACE_READ_PATHS = READ_PATHS.map((readPath): ReadPath => ({
  ...readPath,
  states: PUBLIC_POST_STATES,
}));
