import { confirmAction, type ConfirmationOptions } from './confirmAction';
import { showErrorToast, showToast } from './toast';

interface ConfirmedRequest extends ConfirmationOptions {
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** Asks first, then sends the request and shows its result. Resolves to true when it succeeded. */
export async function runConfirmedRequest({
  sendRequest,
  successMessage,
  ...confirmation
}: ConfirmedRequest): Promise<boolean> {
  if (!(await confirmAction(confirmation))) {
    return false;
  }
  try {
    await sendRequest();
    showToast(successMessage);
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
