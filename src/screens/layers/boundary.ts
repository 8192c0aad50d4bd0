import { kinks } from '@turf/kinks';

import type { Schemas } from '../../api/types';
import { getBounds, wrapLongitude } from '../../utils/geo';
import type { BoundingBox, Coordinate } from '../../utils/geoTypes';

export type Boundary = Schemas['LayerBoundary'];

export const MIN_VERTEX_COUNT = 3;
/** Each vertex is a draggable marker, and a phone's map slows down with more. */
export const MAX_EDITABLE_VERTEX_COUNT = 100;
/** In square degrees, about 0.01 m². It absorbs floating-point error. */
const COLLINEARITY_TOLERANCE = 1e-12;

/** One ring that the user can edit. `vertices` does not repeat the first vertex. */
export interface Outline {
  type: 'outline';
  vertices: Coordinate[];
  /** The next vertex is inserted after this one. It is -1 in an empty outline. */
  selectedIndex: number;
}

/** A boundary with several parts, holes or too many vertices to edit. */
interface Region {
  type: 'region';
  boundary: Boundary;
}

export type BoundaryDraft = Outline | Region;
type BoundaryProblem = 'tooFewVertices' | 'collinear' | 'crossing';

export const EMPTY_OUTLINE: Outline = {
  type: 'outline',
  vertices: [],
  selectedIndex: -1,
};

export function convertToCoordinate([lng = 0, lat = 0]: number[]): Coordinate {
  return { lat, lng: wrapLongitude(lng) };
}

export function convertBboxToBounds(bbox: number[] | null): BoundingBox | null {
  const [west = 0, south = 0, east = 0, north = 0] = bbox ?? [];
  return bbox && { west, south, east, north };
}

export function createBoundaryDraft(boundary: Boundary): BoundaryDraft {
  const [ring = [], ...otherRings] = boundary.coordinates.flat();
  // A repeated position would count as a crossing.
  const vertices = ring
    .slice(0, -1)
    .filter((position, index) => String(position) !== String(ring[index + 1]))
    .map(convertToCoordinate);
  return otherRings.length === 0 && vertices.length <= MAX_EDITABLE_VERTEX_COUNT
    ? { type: 'outline', vertices, selectedIndex: vertices.length - 1 }
    : { type: 'region', boundary };
}

export function getDraftBounds(draft: BoundaryDraft): BoundingBox | null {
  return getBounds(
    draft.type === 'outline'
      ? draft.vertices
      : draft.boundary.coordinates.flat(2).map(convertToCoordinate),
  );
}

/** Closes the ring, and lets longitudes run past 180 so that each edge takes the short way across the antimeridian. */
function buildPolygon(vertices: Coordinate[]) {
  const ring: number[][] = [];
  for (const { lat, lng } of vertices) {
    const previousLng = ring.at(-1)?.[0] ?? lng;
    ring.push([lng + 360 * Math.round((previousLng - lng) / 360), lat]);
  }
  return {
    type: 'Polygon' as const,
    coordinates: [[...ring, ...ring.slice(0, 1)]],
  };
}

export function convertToGeoJson(
  draft: BoundaryDraft,
): Schemas['LayerBoundaryInput'] {
  return draft.type === 'outline'
    ? buildPolygon(draft.vertices)
    : draft.boundary;
}

/** The points at which two edges of the closed outline cross. */
export function findCrossings({ vertices }: Outline): Coordinate[] {
  return kinks(buildPolygon(vertices)).features.map(({ geometry }) =>
    convertToCoordinate(geometry.coordinates),
  );
}

/** `kinks` ignores parallel edges, so it finds no crossing in an outline that lies on one line. */
function isCollinear({ vertices }: Outline): boolean {
  const [ring = []] = buildPolygon(vertices).coordinates;
  const [originX = 0, originY = 0] = ring[0] ?? [];
  const offsets = ring.map(([x = 0, y = 0]) => ({
    x: x - originX,
    y: y - originY,
  }));
  return offsets.every(a =>
    offsets.every(
      b => Math.abs(a.x * b.y - a.y * b.x) < COLLINEARITY_TOLERANCE,
    ),
  );
}

export function findBoundaryProblem(
  draft: BoundaryDraft,
): BoundaryProblem | null {
  if (draft.type === 'region') {
    return null;
  }
  if (draft.vertices.length < MIN_VERTEX_COUNT) {
    return 'tooFewVertices';
  }
  if (isCollinear(draft)) {
    return 'collinear';
  }
  return findCrossings(draft).length > 0 ? 'crossing' : null;
}

export function insertVertex(outline: Outline, vertex: Coordinate): Outline {
  const index = outline.selectedIndex + 1;
  const vertices = [...outline.vertices];
  vertices.splice(index, 0, vertex);
  return { ...outline, vertices, selectedIndex: index };
}

export function moveVertex(
  outline: Outline,
  index: number,
  vertex: Coordinate,
): Outline {
  const vertices = [...outline.vertices];
  vertices[index] = vertex;
  return { ...outline, vertices };
}

export function removeSelectedVertex(outline: Outline): Outline {
  const { selectedIndex } = outline;
  const vertices = outline.vertices.filter(
    (_, index) => index !== selectedIndex,
  );
  return {
    ...outline,
    vertices,
    selectedIndex: selectedIndex > 0 ? selectedIndex - 1 : vertices.length - 1,
  };
}
