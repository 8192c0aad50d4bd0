import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ApiError, hasErrorCode } from '../../api/ApiError';
import { createGoogleSession, requestEmailCode } from '../../api/authApi';
import { useSession } from '../../auth/SessionContext';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { TextField } from '../../components/common/TextField';
import type { RootScreenProps } from '../../navigation/routes';
import { usePlatform } from '../../platform/PlatformContext';
import { AgreementNotice } from './components/AgreementNotice';
import { HeroScreen } from './components/HeroScreen';
import { Wordmark } from './components/Wordmark';

/** Catches slips without a request. The server has the full rule. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { googleSignIn } = usePlatform();
  const { state, signIn } = useSession();
  const [emailText, setEmailText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  const codeRequest = useMutation({
    mutationFn: requestEmailCode,
    onSuccess: (_, email) => navigation.navigate('CodeEntry', { email }),
  });

  const googleRequest = useMutation({
    mutationFn: async () => {
      const idToken = await googleSignIn
        .requestIdToken()
        .catch((error: unknown) => {
          throw new ApiError(
            'google_token_invalid',
            `requestIdToken failed: ${String(error)}`,
          );
        });
      if (idToken !== null) {
        await signIn(await createGoogleSession(idToken));
      }
    },
  });

  function submitEmail() {
    const email = emailText.trim().toLowerCase();
    googleRequest.reset();
    if (!EMAIL_PATTERN.test(email)) {
      setIsMalformed(true);
    } else if (!codeRequest.isPending) {
      // Android reports no event for a keyboard that stays open, so the next screen would not avoid it.
      Keyboard.dismiss();
      codeRequest.mutate(email);
    }
  }

  function submitGoogle() {
    codeRequest.reset();
    googleRequest.mutate();
  }

  function changeEmail(text: string) {
    setEmailText(text);
    setIsMalformed(false);
    codeRequest.reset();
  }

  const isEmailInvalid =
    isMalformed || hasErrorCode(codeRequest.error, 'invalid_request');

  return (
    <HeroScreen centerpiece="live">
      <Wordmark />
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {t('auth.signIn.title')}
      </AppText>
      <AppText color="textMuted">{t('auth.signIn.message')}</AppText>
      {state.status === 'signedOut' && state.hasExpired && (
        <Banner
          tone="warning"
          title={t('auth.signIn.expiredTitle')}
          message={t('auth.signIn.expiredMessage')}
        />
      )}
      <TextField
        label={t('auth.signIn.email')}
        isLabelHidden
        icon="mail-outline"
        value={emailText}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        error={isEmailInvalid ? t('auth.signIn.emailInvalid') : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <ErrorBanner
        error={isEmailInvalid ? null : codeRequest.error}
        onRetry={submitEmail}
      />
      <ErrorBanner error={googleRequest.error} onRetry={submitGoogle} />
      <Button
        label={t('auth.signIn.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submitEmail}
      />
      <Button
        label={t('auth.signIn.google')}
        icon="logo-google"
        variant="outline"
        isLoading={googleRequest.isPending}
        onPress={submitGoogle}
      />
      <AgreementNotice />
    </HeroScreen>
  );
}
