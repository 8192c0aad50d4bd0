import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/common/Banner';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { FailureBanner } from '../../../drafts/components/FailureBanner';
import { VerificationBanner } from '../../../drafts/components/VerificationBanner';
import { findDraftProblem, hasUnsentContent } from '../../../drafts/draft';
import { useDraftsState, useDraftValue } from '../../../drafts/useDrafts';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Submission } from '../hooks/useSubmission';

interface SubmissionNoticeProps {
  draftId: string;
  submission: Submission;
}

/** The most pressing reason that the draft is not posted. It yields its space to the keyboard. */
export function SubmissionNotice({
  draftId,
  submission,
}: SubmissionNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasWriteFailed = useDraftsState(state => state.hasWriteFailed);
  const problem = useDraftValue(draftId, findDraftProblem);
  const isLive = useDraftValue(draftId, draft => draft.kind === 'live');
  const isSaved = useDraftValue(draftId, hasUnsentContent) && !hasWriteFailed;

  if (isKeyboardVisible) {
    return null;
  }
  if (submission.failure) {
    return (
      <VerificationBanner
        failure={submission.failure}
        message={isSaved ? t('create.verification.draftKept') : undefined}
      />
    );
  }
  if (problem && problem !== 'noMedia' && problem !== 'captionTooLong') {
    return <Banner tone="danger" title={t(`create.problem.${problem}`)} />;
  }
  if (isLive && !isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={t('create.submit.liveOffline')}
      />
    );
  }
  if (submission.streamError) {
    return <ErrorBanner error={submission.streamError} />;
  }
  return (
    <>
      {hasWriteFailed && (
        <Banner tone="danger" title={t('create.submit.writeFailed')} />
      )}
      <FailureBanner draftId={draftId} />
    </>
  );
}
