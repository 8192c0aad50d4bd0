import type { ComponentProps } from 'react';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

interface FormFooterProps extends ComponentProps<typeof Button> {
  /** The error of the last submission, or null. */
  error: Error | null;
}

/** A form's submit button beneath its request error, for the `footer` of a screen or sheet. */
export function FormFooter({ error, ...buttonProps }: FormFooterProps) {
  return (
    <>
      <ErrorBanner error={error} />
      <Button {...buttonProps} />
    </>
  );
}
