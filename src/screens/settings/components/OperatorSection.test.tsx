import { screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { renderComponent } from '../../../../test/render';
import type { OperatorUrls } from '../../../platform/types/system';
import { OperatorSection } from './OperatorSection';

function renderSection(operatorUrls: Partial<OperatorUrls> = {}) {
  const platform = createFakePlatform();
  Object.assign(platform.config.operatorUrls, operatorUrls);
  return renderComponent(<OperatorSection />, { platform });
}

test.each([
  [/^Contact support/, 'https://example.com/support'],
  [/^Terms of Service/, 'https://example.com/terms'],
  [/^Privacy Policy/, 'https://example.com/privacy'],
])('the row %s opens %s', async (name, expectedUrl) => {
  const { user, platform } = await renderSection();

  await user.press(screen.getByRole('link', { name }));

  expect(platform.links.openedUrls).toEqual([expectedUrl]);
});

test('an unset URL has no row', async () => {
  await renderSection({ terms: null, privacy: null });
  expect(screen.getByRole('link')).toHaveAccessibleName(/^Contact support/);
});

test('the section is hidden when no URL is set', async () => {
  await renderSection({ support: null, terms: null, privacy: null });
  expect(screen.queryByText('Help and legal')).toBeNull();
});
