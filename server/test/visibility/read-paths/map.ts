import type { PostScenario } from '../post-scenario.js';
import { isTextServed } from '../responses.js';
import {
  detectByCaption,
  detectByCount,
  detectByCover,
  PUBLIC_POST_STATES,
  type ReadPath,
} from './read-path.js';

/** The map reads a small view from the posts, and a large one from aggregates. */
const VIEW_RADII_DEGREES = { street: 0.002, region: 4 };

function buildBbox({ post }: PostScenario, radiusDegrees: number): string {
  const { lat, lng } = post;
  return [
    lng - radiusDegrees,
    lat - radiusDegrees,
    lng + radiusDegrees,
    lat + radiusDegrees,
  ].join();
}

function createViewReadPaths(
  viewName: string,
  radiusDegrees: number,
): ReadPath[] {
  const createPathBuilder = (route: string) => (scenario: PostScenario) =>
    `${route}?bbox=${buildBbox(scenario, radiusDegrees)}`;
  return [
    {
      name: `${viewName} map count`,
      canRead: detectByCount(createPathBuilder('/map')),
    },
    {
      name: `${viewName} map cover`,
      canRead: detectByCover(createPathBuilder('/map')),
    },
    {
      name: `${viewName} map list`,
      canRead: detectByCaption(createPathBuilder('/map/posts')),
    },
  ];
}

function createFilterReadPath(
  filterName: string,
  getValue: (scenario: PostScenario) => string,
): ReadPath {
  return {
    name: `map filtered by ${filterName}`,
    canRead: detectByCount(
      scenario =>
        `/map?bbox=${buildBbox(scenario, VIEW_RADII_DEGREES.region)}&${filterName}=${getValue(scenario)}`,
    ),
  };
}

export const MAP_READ_PATHS: ReadPath[] = [
  ...Object.entries(VIEW_RADII_DEGREES).flatMap(([name, radiusDegrees]) =>
    createViewReadPaths(name, radiusDegrees),
  ),
  createFilterReadPath('saved', () => 'true'),
  createFilterReadPath('layerIds', ({ layerId }) => layerId),
  createFilterReadPath('eventId', ({ eventId }) => eventId),
  createFilterReadPath('authorId', ({ post }) => post.author.id),
  {
    ...createFilterReadPath('picks', () => 'true'),
    states: PUBLIC_POST_STATES,
  },
  {
    name: 'map bounds',
    canRead: ({ post }, viewer) =>
      isTextServed(
        viewer.api,
        `/map/bounds?authorId=${post.author.id}`,
        'west',
      ),
  },
];
