import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createFakePlatform } from './createFakePlatform';

const initialCamera = { center: { lat: 10, lng: 20 }, zoom: 14 };

function renderMap(props) {
  const { MapView, map } = createFakePlatform();
  render(<MapView initialCamera={initialCamera} isInteractive {...props} />);
  return map;
}

test('the map reports its initial viewport when it mounts', () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  expect(onViewportChange.mock.calls).toMatchObject([[initialCamera]]);
});

test('the map reports the camera that a test sets', () => {
  const onViewportChange = jest.fn();
  const map = renderMap({ onViewportChange });
  const camera = { center: { lat: 1, lng: 2 }, zoom: 5 };
  act(() => map.setCamera(camera));
  expect(onViewportChange).toHaveBeenLastCalledWith(
    expect.objectContaining(camera),
  );
});

test('a press on the map carries its coordinate', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  fireEvent.press(screen.getByTestId('map'), { lat: 1, lng: 2 });
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});
