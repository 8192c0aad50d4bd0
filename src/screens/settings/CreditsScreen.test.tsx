import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { CreditsScreen } from './CreditsScreen';

test('a credit opens its source', async () => {
  const { user, platform } = await renderScreen(CreditsScreen, {
    name: 'Credits',
  });

  await user.press(screen.getByRole('link', { name: /^GeoNames.*CC BY/s }));

  expect(platform.links.openedUrls).toEqual(['https://www.geonames.org']);
});
