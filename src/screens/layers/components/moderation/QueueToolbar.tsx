import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { LIMITS } from '../../../../config/limits';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { spacing } from '../../../../styles/tokens';
import type { QueueSelection } from '../../hooks/useQueueSelection';

interface QueueToolbarProps {
  pendingCount: number;
  selection: QueueSelection;
}

export function QueueToolbar({ pendingCount, selection }: QueueToolbarProps) {
  const { t } = useTranslation();
  const maxCount = LIMITS.maxBulkDecisionCount;
  const selectedCount = selection.selectedIds.length;
  const selectAllLabel =
    pendingCount > maxCount
      ? t('layers.queue.selectOldest', { count: maxCount })
      : t('layers.queue.selectAll');
  const isAllSelected = selectedCount >= Math.min(pendingCount, maxCount);
  const selectionStatus = selection.isActive
    ? t('layers.queue.selectedCount', { count: selectedCount })
    : null;
  useAnnouncement(selectionStatus);

  return (
    <View style={styles.toolbar}>
      <AppText variant="metadata" style={styles.status}>
        {selectionStatus ?? t('layers.queue.status', { count: pendingCount })}
      </AppText>
      {selection.isActive && (
        <Button
          variant="plain"
          size="small"
          label={isAllSelected ? t('layers.queue.selectNone') : selectAllLabel}
          onPress={
            isAllSelected
              ? selection.selectNone
              : () => void selection.selectAll()
          }
        />
      )}
      <Button
        variant="soft"
        size="small"
        label={t(selection.isActive ? 'common.cancel' : 'layers.queue.select')}
        onPress={
          selection.isActive ? selection.endSelection : selection.selectNone
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
  },
  status: { flexGrow: 1 },
});
