import type { ReportTarget } from '../../api/moderationApi';
import { i18n } from '../../i18n';

/** "Post by @ana", "@ana" for an account, or only the type when the target has no owner. */
export function formatTarget(
  targetType: ReportTarget['targetType'],
  owner: { handle: string } | null,
): string {
  const typeName = i18n.t(`moderation.targets.${targetType}`);
  if (!owner) {
    return typeName;
  }
  return targetType === 'user'
    ? `@${owner.handle}`
    : i18n.t('moderation.ownedTarget', { typeName, handle: owner.handle });
}
