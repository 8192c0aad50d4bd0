import { render, screen } from '@testing-library/react-native';

import { MapPolygon } from './MapShapes';

jest.mock('react-native-maps', () => ({ Polygon: 'Polygon' }));

const paint = { strokeColor: 'red', strokeWidth: 2, fillColor: 'pink' };

test('a polygon converts its outer ring and its holes', () => {
  render(
    <MapPolygon
      {...paint}
      outerRing={[{ lat: 1, lng: 2 }]}
      holes={[[{ lat: 3, lng: 4 }]]}
    />,
  );
  expect(screen.root.props).toMatchObject({
    coordinates: [{ latitude: 1, longitude: 2 }],
    holes: [[{ latitude: 3, longitude: 4 }]],
  });
});

test('a polygon without points is not drawn', () => {
  render(<MapPolygon {...paint} outerRing={[]} />);
  expect(screen.toJSON()).toBeNull();
});
