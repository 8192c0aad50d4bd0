import { create } from 'zustand';

import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { ButtonAction } from './Button';

interface Toast {
  message: string;
  tone: 'success' | 'info' | 'error';
  action?: ButtonAction;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({
  toast: null,
}));

/** Shows and announces a result. It replaces the toast on screen. */
export function showToast(
  message: string,
  options: Partial<Omit<Toast, 'message'>> = {},
): void {
  useToastStore.setState({ toast: { message, tone: 'success', ...options } });
}

/** Shows the user text of any thrown value. Pass it as a mutation's `onError`. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'error' });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
