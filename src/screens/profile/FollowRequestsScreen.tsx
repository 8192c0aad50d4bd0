import { useTranslation } from 'react-i18next';

import { useFollowRequests } from '../../api/usersApi';
import { EmptyState } from '../../components/common/EmptyState';
import { ListIntro } from '../../components/common/ListIntro';
import { PagedList } from '../../components/common/PagedList';
import { UserRow } from '../../components/common/UserRow';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { RequestButtons } from './components/RequestButtons';

export function FollowRequestsScreen() {
  const { t } = useTranslation();
  const query = useFollowRequests();
  return (
    <Screen header={<Header title={t('profile.requests.title')} />}>
      <PagedList
        query={query}
        getKey={person => person.id}
        renderItem={person => (
          <UserRow
            user={person}
            trailing={<RequestButtons key={person.id} user={person} />}
          />
        )}
        header={
          Boolean(query.data?.length) && (
            <ListIntro text={t('profile.requests.intro')} />
          )
        }
        emptyState={
          <EmptyState
            icon="person-add-outline"
            title={t('profile.requests.emptyTitle')}
            message={t('profile.requests.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
