import {
  CommonActions,
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../components/common/ActionMenu';
import { hasUnsentContent } from '../../../drafts/draft';
import type { Draft } from '../../../drafts/draftSchema';
import { useDraftServices, useDraftValue } from '../../../drafts/useDrafts';
import type { CaptureControls } from '../hooks/useCapture';
import { showSavedToast } from '../showSavedToast';

interface ExitGuardProps {
  draftId: string;
  /** A draft that was opened from Drafts closes without a question. */
  isNew: boolean;
  capture: CaptureControls;
  /** Called before the question, so that nothing is posted while it is open. */
  onExitAttempt: () => void;
}

function isUndecided(draft: Draft): boolean {
  return hasUnsentContent(draft) && draft.status !== 'queued';
}

/** Asks whether to keep the draft when the user leaves, and leaves by itself once the draft is finished. */
export function ExitGuard({
  draftId,
  isNew,
  capture,
  onExitAttempt,
}: ExitGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { store } = useDraftServices();
  const status = useDraftValue(draftId, draft => draft.status);
  const needsDecision = useDraftValue(draftId, isUndecided);
  const exitAction = useRef<NavigationAction>(CommonActions.goBack());
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  async function handleExit(action: NavigationAction) {
    onExitAttempt();
    await capture.recorder.stopRecording();
    if (isUndecided(store.getDraft(draftId))) {
      exitAction.current = action;
      setIsMenuVisible(true);
    } else {
      navigation.dispatch(action);
    }
  }

  usePreventRemove(
    isNew && (needsDecision || capture.isRecording),
    ({ data }) => void handleExit(data.action),
  );

  useEffect(() => {
    if (isFocused && status === 'discarded') {
      navigation.dispatch(exitAction.current);
    } else if (isFocused && status === 'posted' && capture.kind !== 'live') {
      navigation.dispatch(StackActions.replace('Post', { postId: draftId }));
    }
  }, [capture.kind, draftId, isFocused, navigation, status]);

  return (
    <ActionMenu
      title={t('create.leave.title')}
      isVisible={isMenuVisible}
      onClose={() => setIsMenuVisible(false)}
      actions={[
        {
          icon: 'bookmark-outline',
          label: t('create.leave.keep'),
          description: t('create.leave.keepDescription'),
          onPress: () => {
            showSavedToast(store, t('create.leave.saved'));
            navigation.dispatch(exitAction.current);
          },
        },
        {
          icon: 'trash-outline',
          label: t('common.discard'),
          description: t('create.leave.discardDescription'),
          isDestructive: true,
          onPress: () => void store.discardDraft(draftId),
        },
      ]}
    />
  );
}
