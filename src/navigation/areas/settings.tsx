import { BlockedAccountsScreen } from '../../screens/settings/BlockedAccountsScreen';
import { PrivacyZonesLoader } from '../../screens/settings/components/PrivacyZonesLoader';
import { CreditsScreen } from '../../screens/settings/CreditsScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { EditPrivacyZoneScreen } from '../../screens/settings/EditPrivacyZoneScreen';
import { PrivacyZonesScreen } from '../../screens/settings/PrivacyZonesScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import type { Area } from '../Area';
import { Stack } from '../Stack';

export const settingsArea: Area = {
  screens: (
    <>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BlockedAccounts" component={BlockedAccountsScreen} />
      <Stack.Screen name="PrivacyZones" component={PrivacyZonesScreen} />
      <Stack.Screen name="EditPrivacyZone" component={EditPrivacyZoneScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
    </>
  ),
  services: <PrivacyZonesLoader />,
};
