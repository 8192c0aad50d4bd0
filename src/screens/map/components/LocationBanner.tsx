import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/common/Banner';
import { useLocationPermission } from '../../../location/useLocationPermission';
import { spacing } from '../../../styles/tokens';

/** Renders nothing while the location is allowed. */
export function LocationBanner({
  placeName,
}: {
  placeName: string | undefined;
}) {
  const { t } = useTranslation();
  const { isDenied, enableLocation } = useLocationPermission();
  return (
    isDenied && (
      <Banner
        isFloating
        tone="warning"
        icon="navigate-circle"
        title={t('map.denied.title')}
        message={
          placeName
            ? t('map.denied.placeMessage', { name: placeName })
            : t('map.denied.searchMessage')
        }
        action={{ label: t('map.denied.action'), onPress: enableLocation }}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
