import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useModeratedAttendees } from '../../../../api/eventModerationApi';
import type { EventDetails } from '../../../../api/eventsApi';
import type { UserSummary } from '../../../../api/types';
import { Badge } from '../../../../components/common/Badge';
import { Button } from '../../../../components/common/Button';
import { EmptyState } from '../../../../components/common/EmptyState';
import { PagedList } from '../../../../components/common/PagedList';
import { SearchField } from '../../../../components/common/SearchField';
import { UserRow } from '../../../../components/common/UserRow';
import { LIMITS } from '../../../../config/limits';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { spacing } from '../../../../styles/tokens';
import { formatTimeAgo } from '../../../../utils/formatTime';
import { useModerationActions } from '../../hooks/useModerationActions';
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
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const attendeesQuery = useModeratedAttendees(event.id, state, searchQuery);

  function renderControl(user: UserSummary) {
    if (user.id === event.organizer?.id) {
      return <Badge tone="event" label={t('events.organizer')} />;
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
      <SearchField
        label={t('events.moderation.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={LIMITS.maxSearchQueryLength}
        style={styles.search}
      />
      <PagedList
        query={attendeesQuery}
        getKey={({ user }) => user.id}
        renderItem={({ user, joinedAt }) => (
          <UserRow
            user={user}
            detail={t('events.moderation.joinedAgo', {
              age: formatTimeAgo(joinedAt),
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
