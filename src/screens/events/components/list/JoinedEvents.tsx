import { useTranslation } from 'react-i18next';

import { useJoinedEvents, type JoinedPeriod } from '../../../../api/eventsApi';
import { EmptyState } from '../../../../components/common/EmptyState';
import { EventList } from './EventList';

interface JoinedEventsProps {
  period: JoinedPeriod;
  onBrowse: () => void;
}

export function JoinedEvents({ period, onBrowse }: JoinedEventsProps) {
  const { t } = useTranslation();
  return (
    <EventList
      query={useJoinedEvents(period)}
      emptyState={
        <EmptyState
          icon={period === 'past' ? 'time-outline' : 'people-outline'}
          tone="event"
          title={t(`events.list.empty.${period}.title`)}
          message={t(`events.list.empty.${period}.message`)}
          action={{ label: t('events.list.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
