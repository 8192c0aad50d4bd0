import { useTranslation } from 'react-i18next';

import { eventKeys } from '../../api/eventsApi';
import { CardsSkeleton, RowsSkeleton } from '../../components/common/Skeleton';
import { Header } from '../../components/layout/Header';
import type { RootScreenProps } from '../../navigation/routes';
import { EventView } from './components/detail/EventView';
import { EventLoader } from './components/EventLoader';
import { useActiveRefresh } from './hooks/useActiveRefresh';

export function EventScreen({ route }: RootScreenProps<'Event'>) {
  const { t } = useTranslation();
  const { eventId, invite } = route.params;
  useActiveRefresh(eventKeys.detail(eventId));

  return (
    <EventLoader
      eventId={eventId}
      invite={invite}
      header={<Header title={t('events.event')} />}
      skeleton={
        <>
          <CardsSkeleton cardCount={1} />
          <RowsSkeleton rowCount={3} />
        </>
      }
    >
      {(event, refetchEvent) => (
        <EventView event={event} onRefresh={refetchEvent} />
      )}
    </EventLoader>
  );
}
