import { i18n } from '../i18n';

/** "30 s" or "5 min". */
export function formatSlowModeInterval(intervalSec: number): string {
  return intervalSec % 60 === 0
    ? i18n.t('common.units.minutes', { value: intervalSec / 60 })
    : i18n.t('chat.seconds', { value: intervalSec });
}
