import { i18n } from '../../i18n';
import type { layers } from '../../i18n/en/layers';
import { runConfirmedRequest } from '../common/runConfirmedRequest';

/** Asks first, then sends the request and shows its result. `name` is the Layer or person that the texts mention. */
export async function runLayerAction(
  action: keyof typeof layers.actions,
  name: string,
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  await runConfirmedRequest({
    title: i18n.t(`layers.actions.${action}.title`, { name }),
    message: i18n.t(`layers.actions.${action}.message`),
    confirmLabel: i18n.t(`layers.actions.${action}.confirm`),
    isDestructive: true,
    sendRequest,
    successMessage: i18n.t(`layers.actions.${action}.done`, { name }),
  });
}
