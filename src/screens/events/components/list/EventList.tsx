import { useScrollToTop } from '@react-navigation/native';
import { type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventDetails } from '../../../../api/eventsApi';
import {
  PagedList,
  type PagedListQuery,
} from '../../../../components/common/PagedList';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { CardsSkeleton } from '../../../../components/common/Skeleton';
import { useNow } from '../../../../hooks/useNow';
import { spacing } from '../../../../styles/tokens';
import { advanceEventState, isEventOpen } from '../../eventRules';
import { EVENT_COVER_HEIGHT, EventCard } from './EventCard';

const CLOCK_INTERVAL_MS = 60_000;

interface EventListProps {
  query: PagedListQuery<EventDetails>;
  emptyState: ReactNode;
}

export function EventList({ query, emptyState }: EventListProps) {
  const { t } = useTranslation();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const listRef = useRef<FlashListRef<EventDetails>>(null);
  useScrollToTop(listRef);
  const events = query.data?.map(event => advanceEventState(event, nowMs));

  function renderEvent(event: EventDetails, index: number) {
    const startsSection =
      isEventOpen(event) && events?.[index - 1]?.state !== event.state;
    return (
      <View style={styles.item}>
        {startsSection && (
          <SectionHeader title={t(`events.state.${event.state}`)} />
        )}
        <EventCard event={event} nowMs={nowMs} />
      </View>
    );
  }

  return (
    <PagedList
      ref={listRef}
      query={{ ...query, data: events }}
      renderItem={renderEvent}
      getKey={event => event.id}
      skeleton={<CardsSkeleton coverHeight={EVENT_COVER_HEIGHT} />}
      emptyState={emptyState}
      gap={spacing.xl}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.xs } });
