import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/ApiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** A failed load. A 404 offers no retry, since the item is deleted or hidden. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);

  if (isNotFoundError(error)) {
    return (
      <EmptyState
        isAnnounced
        icon="eye-off-outline"
        tone="neutral"
        title={t('common.loadError.notFoundTitle')}
        message={message}
      />
    );
  }
  return (
    <EmptyState
      isAnnounced
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadError.title')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
