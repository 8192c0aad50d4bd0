import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { MapViewHandle, MapViewProps } from '../../types/map';
import { MapMarker } from './MapMarker';
import { MapView } from './MapView';

const center = { lat: 1, lng: 2 };
const nativeCenter = { latitude: 1, longitude: 2 };

const mockMap = {
  setCamera: jest.fn(),
  getCamera: jest.fn(async () => ({ center: nativeCenter, zoom: 15 })),
  getMapBoundaries: async () => ({
    southWest: { latitude: 0, longitude: 1 },
    northEast: { latitude: 2, longitude: 3 },
  }),
};

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function GoogleMap({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => mockMap);
    return createElement('GoogleMap', { ...props, testID: 'map' });
  }
  return { __esModule: true, default: GoogleMap, Marker: 'Marker' };
});

function createMap(props: Partial<MapViewProps>) {
  return (
    <MapView
      initialCamera={{ center, zoom: 15 }}
      colorScheme="light"
      isInteractive
      {...props}
    />
  );
}

async function emitEvent(name: string, nativeEvent?: object) {
  await act(async () => screen.getByTestId('map').props[name]({ nativeEvent }));
}

beforeEach(() => jest.clearAllMocks());

test('the viewport is reported when the map is ready', async () => {
  const onViewportChange = jest.fn();
  render(createMap({ onViewportChange }));
  await emitEvent('onMapReady');
  expect(onViewportChange).toHaveBeenCalledWith({
    center,
    zoom: 15,
    bounds: { west: 1, south: 0, east: 3, north: 2 },
  });
});

test('no viewport is reported when the native view is gone', async () => {
  const onViewportChange = jest.fn();
  mockMap.getCamera.mockRejectedValueOnce(new Error('View not found'));
  render(createMap({ onViewportChange }));
  await emitEvent('onMapReady');
  expect(onViewportChange).not.toHaveBeenCalled();
});

test('a camera movement waits until the map is ready', async () => {
  const ref = createRef<MapViewHandle>();
  render(createMap({ ref }));
  ref.current?.moveCamera({ center, zoom: 9 }, { animated: false });
  expect(mockMap.setCamera).not.toHaveBeenCalled();
  await emitEvent('onMapReady');
  expect(mockMap.setCamera).toHaveBeenCalledWith({
    center: nativeCenter,
    zoom: 9,
    heading: 0,
    pitch: 0,
  });
});

test('a later initialCamera is ignored', () => {
  render(createMap({}));
  screen.rerender(createMap({ initialCamera: { center, zoom: 3 } }));
  expect(screen.getByTestId('map').props.initialCamera.zoom).toBe(15);
});

test('a press reports its coordinate', async () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  await emitEvent('onPress', { action: 'press', coordinate: nativeCenter });
  expect(onPress).toHaveBeenCalledWith(center);
});

test('a marker press is not a map press', async () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  await emitEvent('onPress', {
    action: 'marker-press',
    coordinate: nativeCenter,
  });
  expect(onPress).not.toHaveBeenCalled();
});

test('a long press over a marker reaches the marker', async () => {
  const onLongPress = jest.fn();
  const children = (
    <MapMarker
      coordinate={center}
      size={{ width: 48, height: 48 }}
      anchor={{ x: 0.5, y: 0.5 }}
      appearanceKey="pin"
      accessibilityLabel="Photo"
      onLongPress={onLongPress}
    >
      {null}
    </MapMarker>
  );
  render(createMap({ children }));
  await emitEvent('onLongPress', { coordinate: nativeCenter });
  expect(onLongPress).toHaveBeenCalledTimes(1);
});
