import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useModeratedAttendees } from '../../../../api/eventModerationApi';
import type { EventDetails } from '../../../../api/eventsApi';
import type { UserSummary } from '../../../../api/types';
import { Button } from '../../../../components/common/Button';
import { DebouncedSearchField } from '../../../../components/common/DebouncedSearchField';
import { EmptyState } from '../../../../components/common/EmptyState';
import { PagedList } from '../../../../components/common/PagedList';
import { UserRow } from '../../../../components/common/UserRow';
import { useModerationActions } from '../../../../components/event/useModerationActions';
import { spacing } from '../../../../styles/tokens';
import { formatRelativeTime } from '../../../../utils/formatTime';
import { OrganizerBadge } from '../OrganizerBadge';
import { ModerationButton } from './ModerationButton';
import type { ModerationTarget } from './ModerationMenu';

interface ModeratedAttendeesProps {
  event: EventDetails;
  state: 'joined' | 'banned';
  onSelect: (target: ModerationTarget) => void;
}

export function ModeratedAttendees({
  event,
  state,
  onSelect,
}: ModeratedAttendeesProps) {
  const { t } = useTranslation();
  const buildAction = useModerationActions(event.id);
  const [searchQuery, setSearchQuery] = useState('');
  const attendeesQuery = useModeratedAttendees(event.id, state, searchQuery);

  function renderControl(user: UserSummary) {
    if (user.id === event.organizer?.id) {
      return <OrganizerBadge />;
    }
    if (state === 'joined') {
      return (
        <ModerationButton
          handle={user.handle}
          onPress={() => onSelect({ user })}
        />
      );
    }
    const { label, onPress } = buildAction('unban', user);
    return (
      <Button
        variant="soft"
        size="small"
        label={label}
        accessibilityLabel={`${label} @${user.handle}`}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <DebouncedSearchField
        label={t('events.moderation.search')}
        onQueryChange={setSearchQuery}
        style={styles.search}
      />
      <PagedList
        query={attendeesQuery}
        getKey={({ user }) => user.id}
        renderItem={({ user, joinedAt }) => (
          <UserRow
            user={user}
            detail={t('events.moderation.joinedAgo', {
              age: formatRelativeTime(joinedAt),
            })}
            trailing={renderControl(user)}
          />
        )}
        emptyState={
          searchQuery ? (
            <EmptyState
              icon="search"
              tone="neutral"
              title={t('events.moderation.noMatchTitle')}
              message={t('events.moderation.noMatchMessage')}
            />
          ) : (
            <EmptyState
              icon="shield-checkmark-outline"
              tone="verified"
              title={t('events.moderation.noBansTitle')}
              message={t('events.moderation.noBansMessage')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
