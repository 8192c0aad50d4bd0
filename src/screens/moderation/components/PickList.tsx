import { useTranslation } from 'react-i18next';

import { usePicks } from '../../../api/moderationApi';
import { EmptyState } from '../../../components/common/EmptyState';
import { PagedList } from '../../../components/common/PagedList';
import { PostRow } from '../../../components/post/PostRow';
import { PickButton } from './PickButton';

export function PickList() {
  const { t } = useTranslation();
  const query = usePicks();
  return (
    <PagedList
      query={query}
      getKey={post => post.id}
      renderItem={post => (
        <PostRow post={post} trailing={<PickButton post={post} />} />
      )}
      emptyState={
        <EmptyState
          icon="star-outline"
          title={t('moderation.pick.emptyTitle')}
          message={t('moderation.pick.emptyMessage')}
        />
      }
    />
  );
}
