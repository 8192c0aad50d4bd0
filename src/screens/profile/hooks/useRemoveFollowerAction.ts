import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../../api/types';
import { useRemoveFollower } from '../../../api/usersApi';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import type { MenuAction } from '../../../components/common/ActionMenu';
import { runConfirmedRequest } from '../../../components/common/runConfirmedRequest';

/** Returns a builder of the action that confirms, removes a follower and shows the result. */
export function useRemoveFollowerAction(): (user: UserSummary) => MenuAction {
  const { t } = useTranslation();
  const removal = useRemoveFollower(useCurrentUser().id);

  function confirmRemoval({ id, handle }: UserSummary) {
    return runConfirmedRequest({
      title: t('profile.removeFollower.title', { handle }),
      message: t('profile.removeFollower.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      sendRequest: () => removal.mutateAsync(id),
      successMessage: t('profile.removeFollower.done', { handle }),
    });
  }

  return user => ({
    icon: 'person-remove-outline',
    label: t('profile.removeFollower.action', { handle: user.handle }),
    onPress: () => void confirmRemoval(user),
  });
}
