import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { ProgressBar } from '../../components/common/ProgressBar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles/tokens';
import { useTransfer } from '../useDrafts';

const PHASE_ICONS = {
  offline: 'cloud-offline-outline',
  uploading: 'cloud-upload-outline',
  publishing: 'location-outline',
  retrying: 'refresh',
} as const;

/** The state and progress of a queued draft. */
export function TransferStatus({ draftId }: { draftId: string }) {
  const { t } = useTranslation();
  const { phase = 'offline', progress = 0 } = useTransfer(draftId) ?? {};
  const label = t(`create.status.${phase}`);
  useAnnouncement(label);

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <Icon name={PHASE_ICONS[phase]} size={18} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {phase === 'uploading' && (
          <AppText variant="metadata">
            {t('create.status.percent', {
              percent: Math.round(progress * 100),
            })}
          </AppText>
        )}
      </View>
      {(phase === 'uploading' || phase === 'publishing') && (
        <ProgressBar label={label} progress={progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
