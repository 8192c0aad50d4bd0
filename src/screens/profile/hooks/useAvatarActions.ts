import { useTranslation } from 'react-i18next';

import { useUpdateAvatar } from '../../../api/accountApi';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import type { MenuAction } from '../../../components/common/ActionMenu';
import { confirmAction } from '../../../components/common/confirmAction';
import { showErrorToast, showToast } from '../../../components/common/toast';
import { usePlatform } from '../../../platform/PlatformContext';
import type { LocalFile } from '../../../platform/types/files';

export function useAvatarActions() {
  const { t } = useTranslation();
  const { mediaPicker, permissions } = usePlatform();
  const { avatarUrl } = useCurrentUser();
  const update = useUpdateAvatar();

  /** `file` is null when the user cancelled the picker. */
  async function savePhoto(file: LocalFile | null) {
    if (file) {
      await update.mutateAsync(file);
      showToast(t('profile.avatar.updated'));
    }
  }

  async function capturePhoto() {
    if ((await permissions.requestPermission('camera')) === 'granted') {
      await savePhoto(await mediaPicker.capturePhoto());
      return;
    }
    const shouldOpenSettings = await confirmAction({
      title: t('common.permission.camera.title'),
      message: t('common.permission.camera.message'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
  }

  async function removePhoto() {
    await update.mutateAsync(null);
    showToast(t('profile.avatar.removed'));
  }

  const actions: (MenuAction | false)[] = [
    {
      icon: 'camera-outline',
      label: t('profile.avatar.capture'),
      onPress: () => void capturePhoto().catch(showErrorToast),
    },
    {
      icon: 'images-outline',
      label: t('profile.avatar.pick'),
      onPress: () =>
        void mediaPicker
          .pickLibraryPhoto()
          .then(savePhoto)
          .catch(showErrorToast),
    },
    avatarUrl !== null && {
      icon: 'trash-outline',
      label: t('profile.avatar.remove'),
      isDestructive: true,
      onPress: () => void removePhoto().catch(showErrorToast),
    },
  ];
  return { actions, isSaving: update.isPending };
}
