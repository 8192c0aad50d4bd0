import type { ReportReason } from '../../api/moderationApi';
import type { IconName } from '../common/Icon';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'unsafe',
  'other',
] as const satisfies readonly ReportReason[];

export const reportReasonIcons: Record<ReportReason, IconName> = {
  spam: 'megaphone-outline',
  harassment: 'hand-left-outline',
  unsafe: 'warning-outline',
  other: 'ellipsis-horizontal',
};
