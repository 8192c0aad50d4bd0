import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from '../../types/map';
import { MapMarker } from './MapMarker';

jest.mock('react-native-maps', () => ({ Marker: 'Marker' }));
jest.useFakeTimers();

function createMarker(props: Partial<MapMarkerProps> = {}) {
  return (
    <MapMarker
      coordinate={{ lat: 1, lng: 2 }}
      size={{ width: 48, height: 56 }}
      anchor={{ x: 0.5, y: 1 }}
      appearanceKey="loading"
      accessibilityLabel="Photo"
      {...props}
    >
      {null}
    </MapMarker>
  );
}

const getMarker = () => screen.UNSAFE_getByType(Marker);
const finishRedraw = () => act(() => jest.runOnlyPendingTimers());

test('a new marker is tracked only until it is drawn', () => {
  render(createMarker());
  expect(getMarker().props.tracksViewChanges).toBe(true);
  finishRedraw();
  expect(getMarker().props.tracksViewChanges).toBe(false);
});

test('a changed appearanceKey resumes tracking', () => {
  render(createMarker());
  finishRedraw();
  screen.rerender(createMarker({ appearanceKey: 'loaded' }));
  expect(getMarker().props.tracksViewChanges).toBe(true);
});

test('a quick return to the previous appearanceKey is redrawn', () => {
  render(createMarker());
  finishRedraw();
  screen.rerender(createMarker({ appearanceKey: 'selected' }));
  screen.rerender(createMarker());
  expect(getMarker().props.tracksViewChanges).toBe(true);
});

test('the end of a drag reports the coordinate', () => {
  const onDragEnd = jest.fn();
  render(createMarker({ onDragEnd }));
  fireEvent(getMarker(), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 3, longitude: 4 } },
  });
  expect(onDragEnd).toHaveBeenCalledWith({ lat: 3, lng: 4 });
});
