import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{
  confirmation: Confirmation | null;
}>(() => ({
  confirmation: null,
}));

/** Shows the app's dialog. Resolves after it has left the screen, to true when the user confirmed. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  if (useConfirmationStore.getState().confirmation) {
    return Promise.resolve(false);
  }
  return new Promise(resolve => {
    useConfirmationStore.setState({ confirmation: { ...options, resolve } });
  });
}
