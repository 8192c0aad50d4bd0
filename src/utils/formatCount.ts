import { i18n } from '../i18n';

/** Rounds down, so a count is never overstated: 1,299 is "1.2k". */
function scaleCount(count: number, unit: number): number {
  return count < unit * 10
    ? Math.floor((count * 10) / unit) / 10
    : Math.floor(count / unit);
}

/** "999", "1.2k", "12k", "3.4M". */
export function formatCount(count: number): string {
  if (count >= 1_000_000) {
    return i18n.t('common.units.millions', {
      value: scaleCount(count, 1_000_000),
    });
  }
  if (count >= 1_000) {
    return i18n.t('common.units.thousands', {
      value: scaleCount(count, 1_000),
    });
  }
  return String(count);
}
