import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Post } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { Banner } from '../../../components/common/Banner';
import { Button } from '../../../components/common/Button';
import { OfflineBar } from '../../../components/common/OfflineBar';
import { PostAuthor } from './PostAuthor';
import { PostBadges } from './PostBadges';
import { PostLocation } from './PostLocation';

export function PostDetails({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <OfflineBar />
      <PostAuthor post={post} />
      {post.isUnderReview && (
        <Banner
          tone="warning"
          icon="eye-off"
          title={t('common.post.underReview')}
          message={t('posts.underReview')}
        />
      )}
      {Boolean(post.caption) && (
        <AppText variant="bodyLarge" selectable>
          {post.caption}
        </AppText>
      )}
      <PostBadges post={post} />
      {post.kind === 'live' && (
        <Button
          variant="soft"
          size="medium"
          icon={post.isLive ? 'radio' : 'chatbubbles-outline'}
          label={t(post.isLive ? 'posts.watchLive' : 'posts.watchReplay')}
          onPress={() => navigation.navigate('LiveViewer', { postId: post.id })}
        />
      )}
      <PostLocation post={post} />
    </>
  );
}
