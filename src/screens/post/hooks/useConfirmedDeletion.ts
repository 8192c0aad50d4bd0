import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeletePost } from '../../../api/postsApi';
import { confirmAction } from '../../../components/common/confirmAction';
import { showErrorToast, showToast } from '../../../components/common/toast';

/** Returns a function that asks, deletes the post and leaves its screen. */
export function useConfirmedDeletion(postId: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: deletePost } = useDeletePost(postId);

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('posts.deletion.title'),
      message: t('posts.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletePost(undefined, {
        onSuccess: () => {
          showToast(t('posts.deletion.done'));
          navigation.goBack();
        },
        onError: showErrorToast,
      });
    }
  };
}
