import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueueItem } from '../../../api/moderationApi';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { reportReasonIcons } from '../../../components/moderation/reportReasons';
import { createThemedStyles } from '../../../styles/theme';
import { joinMetadata } from '../../../utils/text';

export function ReportReasons({
  reasons,
  notes,
}: Pick<QueueItem, 'reasons' | 'notes'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.badges}>
        {reasons.map(({ reason, reportCount }) => (
          <View
            key={reason}
            accessible
            aria-label={`${t(`moderation.reasons.${reason}.title`)}, ${t('moderation.queue.reportCount', { count: reportCount })}`}
          >
            <Badge
              tone="danger"
              icon={reportReasonIcons[reason]}
              label={joinMetadata(
                t(`moderation.reasons.${reason}.title`),
                String(reportCount),
              )}
            />
          </View>
        ))}
      </View>
      {notes.map(({ id, note, reporterHandle, reason }) => (
        <View key={id} accessible style={styles.note}>
          <AppText>{note}</AppText>
          <AppText variant="metadata">
            {joinMetadata(
              `@${reporterHandle}`,
              t(`moderation.reasons.${reason}.title`),
            )}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  section: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  note: {
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.borderStrong,
  },
}));
