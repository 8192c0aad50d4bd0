import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../components/common/confirmAction';

/**
 * Asks before the user leaves a screen with unsaved changes, by any means.
 * Call the returned function before navigating away after a successful save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(action: NavigationAction) {
    const shouldLeave =
      isLeavingAllowed.current ||
      (await confirmAction({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardChanges.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(
    hasUnsavedChanges,
    ({ data }) => void confirmLeaving(data.action),
  );

  return () => {
    isLeavingAllowed.current = true;
  };
}
