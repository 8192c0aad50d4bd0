import { useTranslation } from 'react-i18next';

import type { Post } from '../../../api/types';
import { IconButton } from '../../../components/common/IconButton';
import { usePickAction } from '../../../components/moderation/usePickAction';
import { getPostTitle } from '../../../components/post/postText';
import { useTheme } from '../../../styles/theme';

/** Renders nothing for a post that cannot be a pick. */
export function PickButton({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const action = usePickAction(post);
  return (
    action && (
      <IconButton
        variant="soft"
        icon={action.icon}
        label={t('moderation.actionLabel', {
          action: action.label,
          target: getPostTitle(post),
        })}
        color={post.editorPick ? 'onPick' : 'text'}
        onPress={action.onPress}
        style={post.editorPick && { backgroundColor: colors.pick }}
      />
    )
  );
}
