import { useTranslation } from 'react-i18next';

import { useBlockUser, useUnblockUser } from '../../api/blocksApi';
import type { UserSummary } from '../../api/types';
import type { MenuAction } from '../common/ActionMenu';
import { runConfirmedRequest } from '../common/runConfirmedRequest';

type BlockTarget = Pick<UserSummary, 'id' | 'handle'>;

/** Builds menu actions that confirm, send the request and show its result. */
export function useBlockActions() {
  const { t } = useTranslation();
  // `mutateAsync` settles even after the erased cache has unmounted the caller.
  const requests = {
    block: useBlockUser().mutateAsync,
    unblock: useUnblockUser().mutateAsync,
  };

  async function confirmChange(
    change: keyof typeof requests,
    { id, handle }: BlockTarget,
    onSuccess?: () => void,
  ) {
    const hasSucceeded = await runConfirmedRequest({
      title: t(`profile.${change}.title`, { handle }),
      message: t(`profile.${change}.message`),
      confirmLabel: t(`profile.${change}.confirm`),
      isDestructive: change === 'block',
      sendRequest: () => requests[change](id),
      successMessage: t(`profile.${change}.done`, { handle }),
    });
    if (hasSucceeded) {
      onSuccess?.();
    }
  }

  return {
    buildBlockAction: (
      user: BlockTarget,
      onBlocked?: () => void,
    ): MenuAction => ({
      label: t('profile.block.action', { handle: user.handle }),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => void confirmChange('block', user, onBlocked),
    }),
    buildUnblockAction: (user: BlockTarget): MenuAction => ({
      label: t('profile.unblock.action', { handle: user.handle }),
      icon: 'lock-open-outline',
      onPress: () => void confirmChange('unblock', user),
    }),
  };
}
