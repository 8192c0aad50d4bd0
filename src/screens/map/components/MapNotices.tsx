import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '../../../components/common/StatusPill';
import { MapStatus } from '../../../components/map/MapStatus';
import { DraftsPill } from '../../../drafts/components/DraftsPill';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCoarsePosition } from '../../../location/position';
import { useLocationPermission } from '../../../location/useLocationPermission';
import { spacing } from '../../../styles/tokens';
import type { MapScreenState } from '../hooks/useMapScreen';

/** The pills beneath the chips. */
export function MapNotices({ state }: { state: MapScreenState }) {
  const { t } = useTranslation();
  const { isAllowed } = useLocationPermission();
  const hasPosition = useCoarsePosition() !== null;
  const isLocating = useDebouncedValue(isAllowed && !hasPosition);

  return (
    <View style={styles.notices}>
      {state.navigation.isBeyondLocal && (
        <StatusPill
          icon="compass-outline"
          label={t('map.exploreHere')}
          onPress={state.navigation.exploreHere}
        />
      )}
      {isLocating && <StatusPill isLoading label={t('map.status.locating')} />}
      <MapStatus
        query={state.view.contentQuery}
        offlineMessage={
          state.view.pins.length > 0 ? t('map.status.offline') : undefined
        }
      />
      <DraftsPill />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
});
