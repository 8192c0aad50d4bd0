import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { Button } from '../../../components/common/Button';
import { TransferStatus } from '../../../drafts/components/TransferStatus';
import {
  findDraftProblem,
  findRefusingDestination,
} from '../../../drafts/draft';
import { useDraftValue } from '../../../drafts/useDrafts';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Submission } from '../hooks/useSubmission';
import { SubmissionNotice } from './SubmissionNotice';

interface ComposerFooterProps {
  draftId: string;
  submission: Submission;
  isCapturing: boolean;
}

export function ComposerFooter(props: ComposerFooterProps) {
  const { draftId, submission } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isQueued = useDraftValue(draftId, draft => draft.status === 'queued');

  if (isQueued) {
    return (
      <>
        <TransferStatus draftId={draftId} />
        <Button
          variant="soft"
          label={t('create.submit.hide')}
          onPress={navigation.goBack}
        />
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
          onPress={submission.cancelVerification}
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

function SubmitButtons({
  draftId,
  submission,
  isCapturing,
}: ComposerFooterProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLive = useDraftValue(draftId, draft => draft.kind === 'live');
  const isExpired = useDraftValue(draftId, draft => draft.status === 'expired');
  const isComplete = useDraftValue(draftId, draft => !findDraftProblem(draft));
  const refusalCode = useDraftValue(draftId, draft => draft.refusalCode);
  const { streamError, isStartingStream } = submission;
  const refusingDestination = findRefusingDestination(
    streamError instanceof ApiError ? streamError.code : refusalCode,
  );
  const isDisabled = !isComplete || isCapturing || (isLive && !isOnline);
  const postLabel = isExpired ? 'reverify' : 'post';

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
        label={t(`create.submit.${isLive ? 'live' : postLabel}`)}
        isLoading={isStartingStream}
        isDisabled={isDisabled}
        onPress={submission.submitDraft}
      />
    </>
  );
}
