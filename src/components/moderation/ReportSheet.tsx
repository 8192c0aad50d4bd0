import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  useSendReport,
  type ReportReason,
  type ReportTarget,
} from '../../api/moderationApi';
import { LIMITS } from '../../config/limits';
import { spacing } from '../../styles/tokens';
import { countGraphemes } from '../../utils/text';
import { AppText } from '../common/AppText';
import { FormFooter } from '../common/FormFooter';
import { OptionRow } from '../common/OptionRow';
import { Sheet, type SheetControlProps } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { showToast } from '../common/toast';
import { REPORT_REASONS, reportReasonIcons } from './reportReasons';

type ReportSheetProps = ReportTarget & SheetControlProps;

/** Keeps an unsent reason and note for as long as the target stays the same. */
export function ReportSheet(props: ReportSheetProps) {
  return <ReportForm key={props.targetId} {...props} />;
}

function ReportForm({ targetType, targetId, ...sheetProps }: ReportSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState('');
  const report = useSendReport();
  const isNoteTooLong = countGraphemes(note) > LIMITS.maxReportNoteLength;

  function sendReport() {
    if (reason !== null) {
      report.mutate(
        { targetType, targetId, reason, note: note.trim() || undefined },
        { onSuccess: sheetProps.onClose },
      );
    }
  }

  /** Stays open during the request, so that a failure cannot go unseen. */
  function closeSheet() {
    if (!report.isPending) {
      sheetProps.onClose();
    }
  }

  function finishReport() {
    if (report.isSuccess) {
      showToast(t('moderation.report.sent'));
      setReason(null);
      setNote('');
    }
    report.reset();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t(`moderation.report.title.${targetType}`)}
      onClose={closeSheet}
      onHidden={finishReport}
      footer={
        <FormFooter
          error={report.error}
          label={t('moderation.report.send')}
          isDisabled={reason === null || isNoteTooLong}
          isLoading={report.isPending || report.isSuccess}
          onPress={sendReport}
        />
      }
    >
      <AppText color="textMuted">{t('moderation.report.intro')}</AppText>
      <View
        role="radiogroup"
        aria-label={t('moderation.report.reason')}
        style={styles.reasons}
      >
        {REPORT_REASONS.map(option => (
          <OptionRow
            key={option}
            icon={reportReasonIcons[option]}
            title={t(`moderation.reasons.${option}.title`)}
            description={t(`moderation.reasons.${option}.description`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <TextField
        label={t('moderation.report.note')}
        isLabelHidden
        multiline
        maxGraphemes={LIMITS.maxReportNoteLength}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { marginVertical: spacing.sm },
});
