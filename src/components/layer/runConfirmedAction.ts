import { i18n } from '../../i18n';
import type { layers } from '../../i18n/en/layers';
import { confirmAction } from '../common/confirmAction';
import { showErrorToast, showToast } from '../common/toast';

/** Asks first, then sends the request and shows its result. `name` is the Layer or person that the texts mention. */
export async function runConfirmedAction(
  action: keyof typeof layers.actions,
  name: string,
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t(`layers.actions.${action}.title`, { name }),
    message: i18n.t(`layers.actions.${action}.message`),
    confirmLabel: i18n.t(`layers.actions.${action}.confirm`),
    isDestructive: true,
  });
  if (!isConfirmed) {
    return;
  }
  try {
    await sendRequest();
    showToast(i18n.t(`layers.actions.${action}.done`, { name }));
  } catch (error) {
    showErrorToast(error);
  }
}
