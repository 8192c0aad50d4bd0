import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueueItem } from '../../../api/moderationApi';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { UserRow } from '../../../components/common/UserRow';
import type { DoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { spacing } from '../../../styles/tokens';
import { formatRelativeTime } from '../../../utils/formatTime';
import { joinMetadata } from '../../../utils/text';
import { DecisionButtons } from './DecisionButtons';
import { OpenTargetButton } from './OpenTargetButton';
import { ReportedPost } from './ReportedPost';
import { ReportedText } from './ReportedText';
import { ReportReasons } from './ReportReasons';

interface ReportCardProps {
  item: QueueItem;
  runSingleTap: DoubleTapGuard;
}

/** One target with its content and all of its open reports. */
export function ReportCard({ item, runSingleTap }: ReportCardProps) {
  const { t } = useTranslation();
  const { targetType, targetId, owner, content, reportCount } = item;
  return (
    <Card testID={`report-${targetId}`} variant="outline" style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {joinMetadata(
              t(`moderation.targets.${targetType}`),
              t('moderation.queue.reportCount', { count: reportCount }),
            )}
          </AppText>
          <AppText variant="metadata">
            {formatRelativeTime(item.firstReportedAt)}
          </AppText>
        </View>
        {owner && <UserRow user={owner} />}
        {content.type === 'post' ? (
          <ReportedPost post={content.post} />
        ) : (
          <ReportedText content={content} />
        )}
      </View>
      <OpenTargetButton item={item} />
      <ReportReasons reasons={item.reasons} notes={item.notes} />
      <DecisionButtons item={item} runSingleTap={runSingleTap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
