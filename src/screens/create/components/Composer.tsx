import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostKind } from '../../../api/types';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { FormScreen } from '../../../components/layout/FormScreen';
import { postKindIcons } from '../../../components/post/postKindIcons';
import { useDraftValue } from '../../../drafts/useDrafts';
import { spacing } from '../../../styles/tokens';
import { useCapture } from '../hooks/useCapture';
import { useSubmission } from '../hooks/useSubmission';
import { CaptionField } from './CaptionField';
import { ComposerFooter } from './ComposerFooter';
import { DestinationRow } from './DestinationRow';
import { ExitGuard } from './ExitGuard';
import { LocationStatus } from './LocationStatus';
import { MediaPanel } from './MediaPanel';
import { PlaceNameRow } from './PlaceNameRow';
import { VisibilityRow } from './VisibilityRow';

const KINDS = ['photo', 'voice', 'video', 'live'] as const satisfies PostKind[];

interface ComposerProps {
  draftId: string;
  isNew: boolean;
  header: ReactNode;
}

/** Each field reads its own part of the draft, so typing renders the field alone. */
export function Composer({ draftId, isNew, header }: ComposerProps) {
  const { t } = useTranslation();
  const capture = useCapture(draftId);
  const submission = useSubmission(draftId, capture.requestPermissions);
  const isQueued = useDraftValue(draftId, draft => draft.status === 'queued');
  const isLocked =
    isQueued || submission.isVerifying || submission.isStartingStream;
  const fieldProps = { draftId, isLocked };

  function changeKind(kind: PostKind) {
    if (!isLocked && !capture.isCapturing) {
      submission.clearErrors();
      void capture.changeKind(kind);
    }
  }

  function captureMedia() {
    submission.clearErrors();
    void capture.captureMedia();
  }

  return (
    <FormScreen
      header={header}
      footer={
        <ComposerFooter
          draftId={draftId}
          submission={submission}
          isCapturing={capture.isCapturing}
          isRecording={capture.isRecording}
        />
      }
    >
      <View style={styles.form}>
        <SegmentedControl
          label={t('create.kindLabel')}
          options={KINDS.map(kind => ({
            value: kind,
            label: t(`create.kind.${kind}`),
            icon: postKindIcons[kind],
          }))}
          value={capture.kind}
          onChange={changeKind}
        />
        <MediaPanel
          {...fieldProps}
          capture={capture}
          onCapture={captureMedia}
        />
        <LocationStatus draftId={draftId} />
        <CaptionField {...fieldProps} />
        <View>
          <PlaceNameRow {...fieldProps} />
          <VisibilityRow {...fieldProps} />
          <DestinationRow {...fieldProps} />
        </View>
      </View>
      <ExitGuard
        draftId={draftId}
        isNew={isNew}
        capture={capture}
        onExitAttempt={submission.cancelSubmission}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, marginTop: -spacing.xs },
});
