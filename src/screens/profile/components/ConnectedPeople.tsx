import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useConnections,
  type ConnectionList,
  type Person,
} from '../../../api/usersApi';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { PagedList } from '../../../components/common/PagedList';
import { UserRow } from '../../../components/common/UserRow';
import { FollowButton } from '../../../components/people/FollowButton';
import { FollowRequestsRow } from '../../../components/people/FollowRequestsRow';
import { useRemoveFollowerAction } from '../hooks/useRemoveFollowerAction';
import { useShareProfile } from '../hooks/useShareProfile';

interface ConnectedPeopleProps {
  userId: string;
  list: ConnectionList;
  requestCount: number;
}

export function ConnectedPeople({
  userId,
  list,
  requestCount,
}: ConnectedPeopleProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const query = useConnections(userId, list);
  const shareProfile = useShareProfile(currentUser);
  const buildRemoveFollowerAction = useRemoveFollowerAction();
  const isOwn = currentUser.id === userId;
  const isOwnFollowers = isOwn && list === 'followers';
  const emptyActions = {
    followers: { label: t('profile.share'), onPress: shareProfile },
    following: {
      label: t('profile.connections.search'),
      onPress: () => navigation.navigate('Search'),
    },
  };

  function renderAction(person: Person) {
    if (!isOwnFollowers) {
      return <FollowButton person={person} />;
    }
    const { label, onPress } = buildRemoveFollowerAction(person);
    return (
      <Button
        variant="soft"
        size="small"
        label={t('common.remove')}
        accessibilityLabel={label}
        onPress={onPress}
      />
    );
  }

  return (
    <PagedList
      query={query}
      getKey={person => person.id}
      renderItem={person => (
        <UserRow user={person} trailing={renderAction(person)} />
      )}
      header={
        isOwnFollowers &&
        requestCount > 0 && <FollowRequestsRow requestCount={requestCount} />
      }
      emptyState={
        <EmptyState
          icon="people-outline"
          title={t(`profile.connections.${list}.title`)}
          message={t(
            `profile.connections.${list}.${isOwn ? 'ownMessage' : 'otherMessage'}`,
          )}
          action={isOwn ? emptyActions[list] : undefined}
        />
      }
    />
  );
}
