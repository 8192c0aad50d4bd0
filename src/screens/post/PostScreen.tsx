import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/ApiError';
import { usePost } from '../../api/postsApi';
import { QueryState } from '../../components/common/QueryState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { PostContent } from './components/PostContent';
import { PostSkeleton } from './components/PostSkeleton';

export function PostScreen({ route }: RootScreenProps<'Post'>) {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);

  if (query.data && !isNotFoundError(query.error)) {
    return <PostContent key={query.data.id} post={query.data} />;
  }
  return (
    <Screen header={<Header title={t('posts.title')} />}>
      <QueryState query={query} skeleton={<PostSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
