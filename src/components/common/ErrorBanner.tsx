import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Banner } from './Banner';

interface ErrorBannerProps {
  /** A mutation's error. Nothing renders while it is null. */
  error: Error | null;
  /** Offered only when the same request may succeed. */
  onRetry?: () => void;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  if (!error) {
    return null;
  }
  const canRetry = onRetry && error instanceof ApiError && error.isTransient;
  return (
    <Banner
      tone="danger"
      title={getErrorMessage(error)}
      action={
        canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined
      }
    />
  );
}
