import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { eventKeys, useEvent } from '../../api/eventsApi';
import { CardsSkeleton, RowsSkeleton } from '../../components/common/Skeleton';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';
import { useActiveRefresh } from '../../navigation/useActiveRefresh';
import { spacing } from '../../styles/tokens';
import { EventView } from './components/detail/EventView';
import { advanceEventState } from './eventRules';

const CLOCK_INTERVAL_MS = 15_000;

export function EventScreen({ route }: RootScreenProps<'Event'>) {
  const { t } = useTranslation();
  const { eventId, invite } = route.params;
  const eventQuery = useEvent(eventId, invite);
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  useActiveRefresh(eventKeys.detail(eventId));

  return (
    <QueryScreen
      query={eventQuery}
      header={<Header title={t('events.event')} />}
      skeleton={
        <View style={styles.skeleton}>
          <CardsSkeleton cardCount={1} />
          <RowsSkeleton rowCount={3} />
        </View>
      }
    >
      {event => (
        <EventView
          event={advanceEventState(event, nowMs)}
          nowMs={nowMs}
          onRefresh={eventQuery.refetch}
        />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.screen },
});
