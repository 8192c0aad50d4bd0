import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/common/EmptyState';
import { useOpenCreate } from '../../../navigation/useOpenCreate';
import { spacing } from '../../../styles/tokens';
import { NO_FILTERS } from '../chipFilters';
import type { EmptyView } from '../hooks/useEmptyView';
import type { MapScreenState } from '../hooks/useMapScreen';

const icons = {
  unexplored: 'location',
  pinsNearby: 'footsteps',
  pinsWorldwide: 'earth',
  matchesElsewhere: 'funnel',
  filtered: 'funnel',
  filteredOffline: 'cloud-offline',
  beyondLocal: 'earth',
} as const;

interface EmptyViewStateProps {
  emptyView: EmptyView;
  state: MapScreenState;
}

export function EmptyViewState({ emptyView, state }: EmptyViewStateProps) {
  const { t } = useTranslation();
  const openCreate = useOpenCreate();
  const { reason } = emptyView;

  function runAction() {
    switch (emptyView.reason) {
      case 'unexplored':
        openCreate();
        break;
      case 'pinsNearby':
      case 'pinsWorldwide':
      case 'matchesElsewhere':
        state.camera.showBounds(emptyView.pinBounds);
        break;
      case 'filtered':
      case 'filteredOffline':
        state.setFilters(NO_FILTERS);
        break;
      case 'beyondLocal':
        state.navigation.changeScope('global');
        break;
    }
  }

  return (
    <EmptyState
      isAnnounced
      isCompact
      icon={icons[reason]}
      title={t(`map.empty.${reason}.title`)}
      message={t(`map.empty.${reason}.message`)}
      action={{
        label: t(`map.empty.${reason}.action`),
        icon: reason === 'unexplored' ? 'add' : undefined,
        onPress: runAction,
      }}
      style={styles.state}
    />
  );
}

const styles = StyleSheet.create({ state: { padding: spacing.lg } });
