import { useTranslation } from 'react-i18next';

import { useBlockedUsers } from '../../api/blocksApi';
import type { UserSummary } from '../../api/types';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListIntro } from '../../components/common/ListIntro';
import { PagedList } from '../../components/common/PagedList';
import { UserRow } from '../../components/common/UserRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useBlockActions } from '../../components/people/useBlockActions';

export function BlockedAccountsScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const { buildUnblockAction } = useBlockActions();

  function renderUser(user: UserSummary) {
    const { label, onPress } = buildUnblockAction(user);
    return (
      <UserRow
        user={user}
        trailing={
          <Button
            variant="soft"
            size="small"
            label={t('profile.unblock.confirm')}
            accessibilityLabel={label}
            onPress={onPress}
          />
        }
      />
    );
  }

  return (
    <Screen header={<Header title={t('settings.blocked.title')} />}>
      <PagedList
        query={query}
        getKey={user => user.id}
        renderItem={renderUser}
        header={
          Boolean(query.data?.length) && (
            <ListIntro text={t('settings.blocked.intro')} />
          )
        }
        emptyState={
          <EmptyState
            icon="ban-outline"
            tone="neutral"
            title={t('settings.blocked.emptyTitle')}
            message={t('settings.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
