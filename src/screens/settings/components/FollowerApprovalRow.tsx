import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '../../../api/meApi';
import { userKeys } from '../../../api/usersApi';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { confirmAction } from '../../../components/common/confirmAction';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { showErrorToast } from '../../../components/common/toast';

export function FollowerApprovalRow() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const update = useUpdateMe();
  const { approvesFollowers = false } = update.isPending
    ? update.variables
    : currentUser;

  async function setApproval(isOn: boolean) {
    // Turning it off accepts every request, also one that this phone has not loaded yet.
    const isConfirmed =
      isOn ||
      (await confirmAction({
        title: t('settings.approval.disableTitle'),
        message: t('settings.approval.disableMessage'),
        confirmLabel: t('settings.approval.disable'),
      }));
    if (isConfirmed) {
      await update.mutateAsync({ approvesFollowers: isOn });
      await queryClient.invalidateQueries({ queryKey: userKeys.all });
    }
  }

  return (
    <SwitchRow
      icon="people-outline"
      title={t('settings.approval.title')}
      description={t('settings.approval.description')}
      value={approvesFollowers}
      isDisabled={update.isPending}
      onChange={isOn => void setApproval(isOn).catch(showErrorToast)}
    />
  );
}
