import { useEffect } from 'react';

import { announceMessage } from '../../hooks/useAnnouncement';
import { ConfirmationDialog } from './ConfirmationDialog';
import { useModalStack } from './modalStack';
import { hideToast, useToastStore } from './toast';
import { ToastView } from './ToastView';

const TOAST_DURATION_MS = 4500;
/** Leaves time to reach the action with a screen reader. */
const ACTION_TOAST_DURATION_MS = 10_000;

/** Hosts the confirmation dialog and the toast. Mounted once, above every screen. */
export function OverlayHost() {
  const toast = useToastStore(state => state.toast);
  // A modal covers this layer and draws the toast itself.
  const isModalOpen = useModalStack(state => state.requestedIds.length > 0);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    announceMessage(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      <ConfirmationDialog />
      {!isModalOpen && <ToastView />}
    </>
  );
}
