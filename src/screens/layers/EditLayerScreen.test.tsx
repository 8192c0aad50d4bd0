import { fireEvent, screen } from '@testing-library/react-native';

import { getButton } from '../../../test/buttonQueries';
import { buildLayer, buildRegionalLayer } from '../../../test/layerBuilders';
import { buildPlaceSummary } from '../../../test/mapBuilders';
import { mockApi, mockApiError } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import type { Layer } from '../../api/layersApi';
import { EditLayerScreen } from './EditLayerScreen';

async function renderForm(layer?: Layer) {
  mockApi('get', '/layers/{id}', layer);
  const result = await renderScreen(EditLayerScreen, {
    name: 'EditLayer',
    params: { layerId: layer?.id },
  });
  await screen.findByLabelText('Name');
  const pressButton = async (name: string | RegExp) =>
    result.user.press(await screen.findByRole('button', { name }));
  const pressRadio = (name: string) =>
    result.user.press(screen.getByRole('radio', { name }));
  return { ...result, pressButton, pressRadio };
}

async function renderFilledForm() {
  const result = await renderForm();
  await result.user.paste(screen.getByLabelText('Name'), 'Benches');
  await result.pressRadio('Hikes');
  return result;
}

async function drawBoundary(...points: [lat: number, lng: number][]) {
  const result = await renderFilledForm();
  await result.pressRadio('Regional');
  await result.pressButton('Draw on map');
  for (const [lat, lng] of points) {
    fireEvent.press(screen.getByTestId('map'), { lat, lng });
  }
  return result;
}

const drawBowTie = () => drawBoundary([10, 10], [11, 11], [10, 11], [11, 10]);

test.each([
  ['name', 'Give your Layer a name.'],
  ['theme', /^Pick a theme/],
  ['boundary', /draw at least three points/],
])('says that the %s is missing', async (_fieldName, expectedMessage) => {
  const { pressButton, pressRadio } = await renderForm();
  await pressRadio('Regional');
  await pressButton('Create Layer');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('creates a regional Layer with the drawn boundary', async () => {
  const requests = mockApi('post', '/layers', buildLayer());
  const { pressButton } = await drawBoundary([0, 1], [0, 2], [1, 2]);
  await pressButton('Use this boundary');
  await pressButton('Create Layer');
  await screen.findByText('Your Layer is ready.');
  expect(requests[0]?.body).toEqual({
    name: 'Benches',
    type: 'regional',
    theme: 'Hikes',
    rules: '',
    approvalMode: 'manual',
    boundary: {
      type: 'Polygon',
      coordinates: [
        [
          [1, 0],
          [2, 0],
          [2, 1],
          [1, 0],
        ],
      ],
    },
  });
});

test('flags crossing edges while drawing', async () => {
  await drawBowTie();
  expect(screen.getByRole('alert')).toHaveTextContent(/Two edges cross/);
});

test('flags collinear points while drawing', async () => {
  await drawBoundary([10, 10], [10, 11], [10, 12]);
  expect(screen.getByRole('alert')).toHaveTextContent(/all in one line/);
});

test('does not accept a boundary with crossing edges', async () => {
  await drawBowTie();
  expect(getButton('Use this boundary')).toBeDisabled();
});

test('undoes the point that made edges cross', async () => {
  const { pressButton } = await drawBowTie();
  await pressButton('Undo');
  expect(getButton('Use this boundary')).toBeEnabled();
});

test('resolves a crossing when a point is dragged', async () => {
  await drawBowTie();
  fireEvent(getButton('Point 2'), 'dragEnd', { lat: 9, lng: 11 });
  expect(getButton('Use this boundary')).toBeEnabled();
});

test('shows a searched region of several parts without points to drag', async () => {
  const ring = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 0],
  ];
  mockApi('get', '/places/search', {
    items: [buildPlaceSummary({ name: 'Fiji' })],
  });
  mockApi('get', '/places/{id}/boundary', {
    type: 'region',
    boundary: { type: 'MultiPolygon', coordinates: [[ring], [ring]] },
  });
  const { user, pressButton, pressRadio } = await renderForm();
  await pressRadio('Regional');
  await pressButton('Find a place');
  await user.paste(await screen.findByLabelText('Search places'), 'Fiji');
  await pressButton(/^Fiji/);
  expect(await screen.findAllByTestId('map-polygon')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: /^Point/ })).toBeNull();
});

test('leaves an unchanged boundary out of an update', async () => {
  const layer = buildRegionalLayer();
  const requests = mockApi('patch', '/layers/{id}', layer);
  const { pressButton } = await renderForm(layer);
  await pressButton('Save changes');
  await screen.findByText('Changes saved.');
  expect(requests[0]?.body).not.toHaveProperty('boundary');
});

test('removes the boundary of a Layer that becomes thematic', async () => {
  const requests = mockApi('patch', '/layers/{id}', buildLayer());
  const { pressButton, pressRadio } = await renderForm(buildRegionalLayer());
  await pressRadio('Thematic');
  await pressButton('Save changes');
  await screen.findByText('Changes saved.');
  expect(requests[0]?.body.boundary).toBeNull();
});

test('keeps the entries when saving fails', async () => {
  mockApiError('post', '/layers', 'network');
  const { pressButton } = await renderFilledForm();
  await pressButton('Create Layer');
  await screen.findByText(/can’t reach Hereabouts/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Benches');
});

test('asks before discarding entries', async () => {
  const { pressButton } = await renderFilledForm();
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
