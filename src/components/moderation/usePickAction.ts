import { useTranslation } from 'react-i18next';

import { usePickToggle } from '../../api/moderationApi';
import type { Post } from '../../api/types';
import { useCurrentUser } from '../../auth/useCurrentUser';
import type { MenuAction } from '../common/ActionMenu';
import { showToast } from '../common/toast';

/** The editor's pick toggle as a menu action, or false when the user or the post does not qualify. */
export function usePickAction(post: Post): MenuAction | false {
  const { t } = useTranslation();
  const { isEditor } = useCurrentUser();
  const togglePick = usePickToggle(post, isPick =>
    showToast(t(isPick ? 'moderation.pick.added' : 'moderation.pick.removed')),
  );

  return (
    isEditor &&
    post.visibility === 'public' &&
    !post.isUnderReview && {
      label: t(
        post.editorPick ? 'moderation.pick.remove' : 'moderation.pick.add',
      ),
      icon: post.editorPick ? 'star' : 'star-outline',
      onPress: togglePick,
    }
  );
}
