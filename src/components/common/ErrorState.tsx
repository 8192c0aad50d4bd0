import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '../../api/ApiError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  const isNotFound = isNotFoundError(error);
  const title = t(`common.loadError.${isNotFound ? 'notFoundTitle' : 'title'}`);
  useAnnouncement(title);

  if (isNotFound) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={title}
        message={message}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
