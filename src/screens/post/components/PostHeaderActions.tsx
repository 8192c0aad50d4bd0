import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../../api/postsApi';
import type { Post } from '../../../api/types';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { IconButton } from '../../../components/common/IconButton';
import { runConfirmedRequest } from '../../../components/common/runConfirmedRequest';
import { ReportSheet } from '../../../components/moderation/ReportSheet';
import { usePickAction } from '../../../components/moderation/usePickAction';
import { useBlockActions } from '../../../components/people/useBlockActions';
import { getPostTitle } from '../../../components/post/postText';
import { useOpenDirections } from '../../../hooks/useOpenDirections';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { useShareLink } from '../../../navigation/useShareLink';

interface PostHeaderActionsProps {
  post: Post;
  variant: 'floating' | 'translucent';
}

export function PostHeaderActions({ post, variant }: PostHeaderActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const shareLink = useShareLink();
  const { mutateAsync: deletePost } = useDeletePost(post.id);
  const pickAction = usePickAction(post);
  const { buildBlockAction } = useBlockActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const isAuthor = useCurrentUser().id === post.author.id;
  const { id: postId, placeId, placeName } = post;
  const title = getPostTitle(post);
  const openDirections = useOpenDirections(post, placeName ?? title);

  async function confirmDeletion() {
    const isDeleted = await runConfirmedRequest({
      title: t('posts.deletion.title'),
      message: t('posts.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      sendRequest: deletePost,
      successMessage: t('posts.deletion.done'),
    });
    if (isDeleted) {
      closeScreen();
    }
  }

  return (
    <>
      {/* The link to a private post would open for nobody else. */}
      {post.visibility !== 'private' && (
        <IconButton
          variant={variant}
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareLink({ title, path: `p/${postId}` })}
        />
      )}
      <IconButton
        variant={variant}
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        title={t('posts.menu.title')}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          isAuthor && {
            icon: 'create-outline',
            label: t('posts.menu.edit'),
            onPress: () => navigation.navigate('EditPost', { postId }),
          },
          {
            icon: 'navigate-outline',
            label: t('posts.menu.directions'),
            onPress: openDirections,
          },
          placeId !== null &&
            placeName !== null && {
              icon: 'location-outline',
              label: t('posts.menu.place', { name: placeName }),
              onPress: () => navigation.navigate('Place', { placeId }),
            },
          pickAction,
          !isAuthor && {
            icon: 'flag-outline',
            label: t('posts.menu.report'),
            onPress: () => setIsReporting(true),
          },
          !isAuthor && buildBlockAction(post.author, closeScreen),
          isAuthor && {
            icon: 'trash-outline',
            label: t('posts.menu.delete'),
            isDestructive: true,
            onPress: () => void confirmDeletion(),
          },
        ]}
      />
      <ReportSheet
        targetType="post"
        targetId={postId}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
