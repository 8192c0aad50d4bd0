import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationOptions {
  /** Null until the dialog is answered. */
  isConfirmed: boolean | null;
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
    useConfirmationStore.setState({
      confirmation: { ...options, isConfirmed: null, resolve },
    });
  });
}

/** Starts to close the open dialog, if there is one. The first answer wins. */
export function answerConfirmation(isConfirmed: boolean): void {
  const { confirmation } = useConfirmationStore.getState();
  if (confirmation?.isConfirmed === null) {
    useConfirmationStore.setState({
      confirmation: { ...confirmation, isConfirmed },
    });
  }
}
