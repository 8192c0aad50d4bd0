import { screen } from '@testing-library/react-native';

import { mockApi } from '../../../test/mockApi';
import { buildPrivacyZone } from '../../../test/peopleBuilders';
import { renderScreen } from '../../../test/render';
import { LIMITS } from '../../config/limits';
import { PrivacyZonesScreen } from './PrivacyZonesScreen';

function renderZones(zoneCount: number) {
  const items = Array.from({ length: zoneCount }, (_, index) =>
    buildPrivacyZone({ id: `zone-${index}` }),
  );
  mockApi('get', '/me/privacy-zones', { items });
  return renderScreen(PrivacyZonesScreen, { name: 'PrivacyZones' });
}

test('a zone’s row opens its editor', async () => {
  const { user, navigations } = await renderZones(1);

  await user.press(
    await screen.findByRole('button', { name: /^Home, 300.m radius/ }),
  );

  expect(navigations).toMatchObject([
    { name: 'EditPrivacyZone', params: { zoneId: 'zone-0' } },
  ]);
});

test('zones at one point share a pin', async () => {
  await renderZones(3);

  expect(
    await screen.findAllByLabelText('Centre of the zone', {
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});

test('at the limit, no zone can be added', async () => {
  await renderZones(LIMITS.maxPrivacyZoneCount);

  expect(
    await screen.findByRole('button', { name: 'Add a zone' }),
  ).toBeDisabled();
});
