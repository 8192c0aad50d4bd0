import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Post } from '../../api/types';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { Button } from '../common/Button';
import { AddToLayerSheet } from './AddToLayerSheet';

interface AddToLayerButtonProps {
  post: Post;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for another person's restricted post, which only its author may submit. */
export function AddToLayerButton({ post, style }: AddToLayerButtonProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAuthor = useCurrentUser().id === post.author.id;
  if (post.visibility !== 'public' && !isAuthor) {
    return null;
  }

  return (
    <>
      <Button
        variant="soft"
        icon="layers-outline"
        label={t('layers.submission.title')}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <AddToLayerSheet
        post={post}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
