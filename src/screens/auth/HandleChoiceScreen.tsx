import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { useUpdateMe } from '../../api/meApi';
import { findHandleProblem, normalizeHandle } from '../../auth/handle';
import { HandleField } from '../../auth/HandleField';
import { useSession } from '../../auth/SessionContext';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { StepIntro } from './components/StepIntro';

export function HandleChoiceScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const update = useUpdateMe();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTaken = hasErrorCode(update.error, 'handle_taken');

  function changeText(nextText: string) {
    setText(nextText);
    setIsSubmitted(false);
    update.reset();
  }

  function submitHandle() {
    const handle = normalizeHandle(text);
    setIsSubmitted(true);
    if (findHandleProblem(handle) === null) {
      update.mutate({ handle });
    }
  }

  return (
    <FormScreen
      header={<Header onLeadingPress={signOut} />}
      footer={
        <Button
          label={t('auth.handle.submit')}
          isLoading={update.isPending}
          onPress={submitHandle}
        />
      }
    >
      <StepIntro
        title={t('auth.handle.title')}
        message={t('auth.handle.message')}
      />
      <HandleField
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitHandle}
        isSubmitted={isSubmitted}
        error={isTaken ? t('errors.handle_taken') : null}
        enterKeyHint="done"
        autoFocus
      />
      <ErrorBanner
        error={isTaken ? null : update.error}
        onRetry={submitHandle}
      />
    </FormScreen>
  );
}
