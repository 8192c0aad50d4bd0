import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../../components/common/Banner';
import { useLocationPermission } from '../../../../location/useLocationPermission';
import { spacing } from '../../../../styles/tokens';

/** Explains why Nearby lists Layers from everywhere. */
export function LocationNotice() {
  const { t } = useTranslation();
  const { isDenied, enableLocation } = useLocationPermission();
  return (
    <Banner
      icon="location-outline"
      title={t(
        isDenied ? 'common.permission.location.title' : 'layers.list.locating',
      )}
      message={t('layers.list.showingEverywhere')}
      action={
        isDenied
          ? { label: t('layers.list.turnOnLocation'), onPress: enableLocation }
          : undefined
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.lg } });
