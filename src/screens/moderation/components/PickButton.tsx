import type { Post } from '../../../api/types';
import { IconButton } from '../../../components/common/IconButton';
import { usePickAction } from '../../../components/moderation/usePickAction';
import { useTheme } from '../../../styles/theme';

/** Renders nothing for a post that cannot be a pick. */
export function PickButton({ post }: { post: Post }) {
  const { colors } = useTheme();
  const action = usePickAction(post);
  return (
    action && (
      <IconButton
        variant="soft"
        icon={action.icon}
        label={action.label}
        color={post.editorPick ? 'onPick' : 'text'}
        onPress={action.onPress}
        style={post.editorPick && { backgroundColor: colors.pick }}
      />
    )
  );
}
