import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../../api/ApiError';
import { Button } from '../../../components/common/Button';
import { TransferStatus } from '../../../drafts/components/TransferStatus';
import {
  findDraftProblem,
  findRefusingDestination,
  isMediaRefused,
} from '../../../drafts/draft';
import type { Draft } from '../../../drafts/draftSchema';
import { useDraftValue } from '../../../drafts/useDrafts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sizes } from '../../../styles/tokens';
import type { Submission } from '../hooks/useSubmission';
import { SubmissionNotice } from './SubmissionNotice';

interface ComposerFooterProps {
  draftId: string;
  submission: Submission;
  isCapturing: boolean;
  isRecording: boolean;
}

export function ComposerFooter(props: ComposerFooterProps) {
  const { draftId, submission } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isQueued = useDraftValue(draftId, draft => draft.status === 'queued');

  if (isQueued) {
    return (
      <>
        <Button
          variant="plain"
          size="small"
          label={t('create.submit.hide')}
          onPress={navigation.goBack}
        />
        {/* Occupies the submit button's area, so that a double tap hits no other button. */}
        <View style={styles.status}>
          <TransferStatus draftId={draftId} />
        </View>
      </>
    );
  }
  if (submission.isVerifying) {
    return (
      <>
        <Button
          variant="plain"
          size="small"
          label={t('common.cancel')}
          onPress={submission.cancelSubmission}
        />
        <Button
          isLoading
          label={t('create.submit.verifying')}
          onPress={submission.submitDraft}
        />
      </>
    );
  }
  return (
    <>
      <SubmissionNotice draftId={draftId} submission={submission} />
      <SubmitButtons {...props} />
    </>
  );
}

/** A disabled button names its cause, unless `SubmissionNotice` does. */
function getSubmitLabelKey(draft: Draft) {
  const problem = findDraftProblem(draft);
  if (problem === 'captionTooLong') {
    return 'shortenCaption';
  }
  if (draft.kind === 'live') {
    return 'live';
  }
  if (problem === 'noMedia') {
    return `addMedia.${draft.kind}` as const;
  }
  return draft.status === 'expired' ? 'reverify' : 'post';
}

function SubmitButtons({
  draftId,
  submission,
  isCapturing,
  isRecording,
}: ComposerFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLive = useDraftValue(draftId, draft => draft.kind === 'live');
  const labelKey = useDraftValue(draftId, getSubmitLabelKey);
  const isPostable = useDraftValue(
    draftId,
    draft => !findDraftProblem(draft) && !isMediaRefused(draft),
  );
  const refusalCode = useDraftValue(draftId, draft => draft.refusalCode);
  const { streamError, isStartingStream } = submission;
  const refusingDestination = findRefusingDestination(
    streamError instanceof ApiError ? streamError.code : refusalCode,
  );
  const isDisabled =
    !isPostable || isCapturing || isRecording || (isLive && !isOnline);

  return (
    <>
      {refusingDestination && (
        <Button
          variant="soft"
          label={t(`create.destination.postWithout.${refusingDestination}`)}
          isDisabled={isDisabled}
          onPress={() => submission.submitWithout(refusingDestination)}
        />
      )}
      <Button
        icon={isLive ? 'radio' : 'location'}
        label={t(`create.submit.${isRecording ? 'finishRecording' : labelKey}`)}
        isLoading={isStartingStream}
        isDisabled={isDisabled}
        onPress={submission.submitDraft}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', minHeight: sizes.button },
});
