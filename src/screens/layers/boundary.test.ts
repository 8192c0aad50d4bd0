import {
  convertToGeoJson,
  createBoundaryDraft,
  findBoundaryProblem,
  findCrossings,
  insertVertex,
  MAX_EDITABLE_VERTEX_COUNT,
  removeSelectedVertex,
  type Outline,
} from './boundary';

function buildOutline(...points: [lat: number, lng: number][]): Outline {
  return {
    type: 'outline',
    vertices: points.map(([lat, lng]) => ({ lat, lng })),
    selectedIndex: points.length - 1,
  };
}

const square = buildOutline([0, 0], [0, 2], [2, 2], [2, 0]);
const antimeridianOutline = buildOutline(
  [0, 179],
  [0, -179],
  [1, -178],
  [2, -179],
  [2, 179],
  [1, 179.5],
);
const triangleRing = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
];

test('finds where the edges of a bow tie cross', () => {
  const bowTie = buildOutline([10, 10], [11, 11], [10, 11], [11, 10]);
  expect(findCrossings(bowTie)).toEqual([{ lat: 10.5, lng: 10.5 }]);
});

test('needs three vertices', () => {
  expect(findBoundaryProblem(buildOutline([0, 0], [1, 1]))).toBe(
    'tooFewVertices',
  );
});

test.each([
  ['a parallel', buildOutline([5, 0], [5, 1], [5, 3], [5, 2])],
  ['a diagonal', buildOutline([10.1, 20.1], [10.2, 20.3], [10.4, 20.7])],
  ['a line across 180°', buildOutline([0, 179], [1, -179], [2, -177])],
])('refuses an outline that lies on %s', (_lineName, outline) => {
  expect(findBoundaryProblem(outline)).toBe('collinear');
});

test('accepts a triangle with sides of one metre', () => {
  const triangle = buildOutline([50, 8], [50.00001, 8], [50, 8.00001]);
  expect(findBoundaryProblem(triangle)).toBeNull();
});

test('accepts a simple outline across the antimeridian', () => {
  expect(findBoundaryProblem(antimeridianOutline)).toBeNull();
});

test('sends a closed ring with continuous longitudes', () => {
  expect(
    convertToGeoJson(buildOutline([0, 179], [0, -179], [1, -179])),
  ).toEqual({
    type: 'Polygon',
    coordinates: [
      [
        [179, 0],
        [181, 0],
        [181, 1],
        [179, 0],
      ],
    ],
  });
});

test('inserts a vertex after the selected one', () => {
  const vertex = { lat: -1, lng: 1 };
  const { vertices } = insertVertex({ ...square, selectedIndex: 0 }, vertex);
  expect(vertices.indexOf(vertex)).toBe(1);
});

test('selects the last vertex after the first is removed', () => {
  expect(removeSelectedVertex({ ...square, selectedIndex: 0 })).toEqual(
    buildOutline([0, 2], [2, 2], [2, 0]),
  );
});

test('makes one small ring editable, without its closing vertex', () => {
  expect(
    createBoundaryDraft({
      type: 'MultiPolygon',
      coordinates: [[triangleRing]],
    }),
  ).toEqual(buildOutline([0, 0], [0, 1], [1, 1]));
});

test('finds no crossing at a repeated position', () => {
  const ring = [
    [0, 0],
    [1, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ];
  const draft = createBoundaryDraft({
    type: 'MultiPolygon',
    coordinates: [[ring]],
  });
  expect(findBoundaryProblem(draft)).toBeNull();
});

test.each([
  ['several parts', [[triangleRing], [triangleRing]]],
  ['a hole', [[triangleRing, triangleRing]]],
  [
    'too many vertices',
    [
      [
        Array.from({ length: MAX_EDITABLE_VERTEX_COUNT + 2 }, (_, index) => [
          index,
          0,
        ]),
      ],
    ],
  ],
])('keeps a boundary with %s read-only', (_, coordinates) => {
  expect(createBoundaryDraft({ type: 'MultiPolygon', coordinates }).type).toBe(
    'region',
  );
});
