import type { ErrorMessages } from '../ErrorMessages';

export const auth = {
  signOut: 'Sign out',
  accountUnavailable: 'We couldn’t open your account',
  signIn: {
    title: 'See what’s really happening here.',
    message: 'Photos, voices and live moments, pinned where they were made.',
    email: 'Email address',
    emailInvalid: 'Enter an email address like name@example.com.',
    sendCode: 'Email me a code',
    google: 'Continue with Google',
    agreement: 'By continuing, you agree\u00A0to\u00A0our',
    agreementConjunction: 'and',
    expiredTitle: 'You’ve been signed out',
    expiredMessage: 'Sign in again to continue.',
  },
  code: {
    title: 'Check your email',
    message:
      'Enter the {{length}}-digit code within 10 minutes.\nWe sent it to {{email}}',
    label: 'Sign-in code',
    submit: 'Continue',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'We sent a new code.',
  },
  handle: {
    title: 'Pick your handle',
    message:
      'It’s how people find you, and it appears on your pins. You can change it later.',
    label: 'Handle',
    hint: '{{minLength}} to {{maxLength}} letters, numbers or underscores.',
    available: '@{{handle}} is available.',
    characters: 'Use only the letters a to z, numbers and underscores.',
    tooShort: 'Use at least {{minLength}} characters.',
    tooLong: 'Use no more than {{maxLength}} characters.',
    submit: 'Continue',
  },
  location: {
    title: 'Start where you are',
    message: 'Hereabouts uses your location to show what’s around you.',
    verifiedTitle: 'Every pin is real',
    verifiedMessage: 'Posts are pinned where they were made.',
    privacyTitle: 'You choose who sees it',
    privacyMessage: 'Your spot is shared only when you post.',
    allow: 'Allow location',
  },
} as const;

export const authErrors = {
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  code_invalid: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Send yourself a new one.',
  code_attempts_exceeded: 'Too many tries. Send yourself a new code.',
  google_token_invalid:
    'We couldn’t sign you in with Google. Try again, or use your email.',
  email_delivery_failed:
    'We couldn’t send the email. Check the address and try again.',
  account_suspended: 'This account has been suspended.',
  handle_required: 'Pick a handle to continue.',
  handle_taken: 'That handle is taken. Try another.',
} as const satisfies ErrorMessages;
