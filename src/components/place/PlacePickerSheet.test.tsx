import { screen } from '@testing-library/react-native';

import { buildPlaceSummary } from '../../../test/mapBuilders';
import { mockApi } from '../../../test/mockApi';
import { renderComponent } from '../../../test/render';
import { PlacePickerSheet } from './PlacePickerSheet';

async function searchPlaces(text: string) {
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  const { user } = await renderComponent(
    <PlacePickerSheet isVisible {...handlers} />,
  );
  await user.paste(await screen.findByRole('searchbox'), text);
  return { user, ...handlers };
}

test('returns the chosen place and closes', async () => {
  const place = buildPlaceSummary();
  mockApi('get', '/places/search', { items: [place] });
  const { user, onSelect, onClose } = await searchPlaces('lis');
  await user.press(await screen.findByRole('button', { name: /^Lisbon/ }));
  expect(onSelect).toHaveBeenCalledWith(place);
  expect(onClose).toHaveBeenCalled();
});

test('names a query that matches nothing', async () => {
  mockApi('get', '/places/search', { items: [] });
  await searchPlaces('zzz');
  expect(await screen.findByText('No results for “zzz”')).toBeOnTheScreen();
});
