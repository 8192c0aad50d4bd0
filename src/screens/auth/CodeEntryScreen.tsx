import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/ApiError';
import { createEmailSession, requestEmailCode } from '../../api/authApi';
import { useSession } from '../../auth/SessionContext';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { showErrorToast, showToast } from '../../components/common/toast';
import { FormScreen } from '../../components/layout/FormScreen';
import { Header } from '../../components/layout/Header';
import { LIMITS } from '../../config/limits';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import type { RootScreenProps } from '../../navigation/routes';
import { getServerTimeMs } from '../../utils/serverClock';
import { CodeField } from './components/CodeField';
import { ResendButton } from './components/ResendButton';
import { StepIntro } from './components/StepIntro';

export function CodeEntryScreen({ route }: RootScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(getServerTimeMs);
  const length = LIMITS.emailCodeLength;

  const verification = useMutation({
    mutationFn: async (enteredCode: string) =>
      signIn(await createEmailSession(email, enteredCode)),
    // A refused code is cleared, so the next one can be typed or pasted straight away.
    onError: error => isCodeRefusal(error) && setCode(''),
  });

  const resend = useMutation({
    mutationFn: () => requestEmailCode(email),
    onSuccess: () => {
      setCode('');
      setSentAtMs(getServerTimeMs());
      verification.reset();
      showToast(t('auth.code.resent'));
    },
    onError: showErrorToast,
  });

  function changeCode(nextCode: string) {
    if (nextCode === code || verification.isPending) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === length) {
      verification.mutate(nextCode);
    } else {
      verification.reset();
    }
  }

  const { error } = verification;
  const needsNewCode = hasErrorCode(
    error,
    'code_expired',
    'code_attempts_exceeded',
  );
  const submitCode = () => verification.mutate(code);
  const mainAction = needsNewCode ? (
    <Button
      label={t('auth.code.resend')}
      isLoading={resend.isPending}
      onPress={resend.mutate}
    />
  ) : (
    <Button
      label={t('auth.code.submit')}
      isDisabled={code.length < length}
      isLoading={verification.isPending}
      onPress={submitCode}
    />
  );

  return (
    <FormScreen header={<Header />} footer={mainAction}>
      <StepIntro
        title={t('auth.code.title')}
        message={t('auth.code.message', { length, email })}
      />
      <CodeField
        code={code}
        error={isCodeRefusal(error) ? getErrorMessage(error) : null}
        onChange={changeCode}
      />
      <ErrorBanner
        error={isCodeRefusal(error) ? null : error}
        onRetry={submitCode}
      />
      {!needsNewCode && (
        <ResendButton
          sentAtMs={sentAtMs}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
    </FormScreen>
  );
}

function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'code_invalid',
    'code_expired',
    'code_attempts_exceeded',
  );
}
