import { useTranslation } from 'react-i18next';

import { useAttendees, useEvent } from '../../api/eventsApi';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { SectionHeader } from '../../components/common/SectionHeader';
import { UserRow } from '../../components/common/UserRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { getAttendanceText } from './components/AttendeeSummary';
import { OrganizerBadge } from './components/OrganizerBadge';

export function EventAttendeesScreen({
  navigation,
  route,
}: RootScreenProps<'EventAttendees'>) {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const { data: event } = useEvent(eventId);
  const attendeesQuery = useAttendees(eventId);

  return (
    <Screen
      header={
        <Header
          title={t('events.attendees.title')}
          trailing={
            event?.isOrganizer && (
              <IconButton
                icon="shield-checkmark-outline"
                label={t('events.detail.moderate')}
                onPress={() =>
                  navigation.navigate('EventModeration', { eventId })
                }
              />
            )
          }
        />
      }
    >
      <PagedList
        query={attendeesQuery}
        header={
          event && (
            <SectionHeader
              title={event.title}
              detail={getAttendanceText(event)}
            />
          )
        }
        getKey={({ user }) => user.id}
        renderItem={({ user }) => (
          <UserRow
            user={user}
            trailing={user.id === event?.organizer?.id && <OrganizerBadge />}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            tone="event"
            title={t('events.attendees.emptyTitle')}
            message={t('events.attendees.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
