import type { Schemas, Visibility } from '../../api/types';
import { i18n } from '../../i18n';
import { confirmAction } from '../common/confirmAction';

/** Resolves to true when a post in `zone` may have `visibility`, asking the user if it is wider than Private. */
export async function confirmZoneVisibility(
  zone: Schemas['PrivacyZone'] | undefined,
  visibility: Visibility,
): Promise<boolean> {
  if (!zone || visibility === 'private') {
    return true;
  }
  return confirmAction({
    title: i18n.t('create.zone.warningTitle', { name: zone.name }),
    message: i18n.t(`create.zone.${visibility}`),
    confirmLabel: i18n.t('create.zone.confirm'),
    isDestructive: true,
  });
}
