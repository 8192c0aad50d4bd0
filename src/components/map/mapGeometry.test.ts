import { fitCamera, getViewportSize, STREET_ZOOM } from './mapGeometry';

const size = { width: 400, height: 600 };

describe('fitCamera', () => {
  it('stops at street zoom for a single point', () => {
    const bounds = { west: 5, south: 50, east: 5, north: 50 };
    expect(fitCamera(bounds, size)).toEqual({
      center: { lat: expect.closeTo(50), lng: 5 },
      zoom: STREET_ZOOM,
    });
  });

  it('centres a box that crosses the antimeridian on its short side', () => {
    const bounds = { west: 170, south: -5, east: -160, north: 5 };
    expect(fitCamera(bounds, size).center.lng).toBe(-175);
  });

  it('leaves a margin around the box', () => {
    const bounds = { west: 0, south: 60, east: 1, north: 62 };
    const camera = fitCamera(bounds, size);
    expect(getViewportSize({ ...camera, bounds }).height).toBe(472);
  });
});

test('getViewportSize measures the world as one tile at zoom 0', () => {
  const bounds = { west: -180, south: -90, east: 180, north: 90 };
  expect(
    getViewportSize({ center: { lat: 0, lng: 0 }, zoom: 0, bounds }),
  ).toEqual({ width: 256, height: 256 });
});
