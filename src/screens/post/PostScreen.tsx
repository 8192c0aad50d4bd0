import { useTranslation } from 'react-i18next';

import { usePost } from '../../api/postsApi';
import { Header } from '../../components/layout/Header';
import { QueryScreen } from '../../components/layout/QueryScreen';
import type { RootScreenProps } from '../../navigation/routes';
import { PostContent } from './components/PostContent';
import { PostSkeleton } from './components/PostSkeleton';

export function PostScreen({ route }: RootScreenProps<'Post'>) {
  const { t } = useTranslation();
  const query = usePost(route.params.postId);
  return (
    <QueryScreen
      query={query}
      header={<Header title={t('posts.title')} />}
      skeleton={<PostSkeleton />}
    >
      {post => <PostContent key={post.id} post={post} />}
    </QueryScreen>
  );
}
