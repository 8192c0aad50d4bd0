import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { useNow } from '../../../hooks/useNow';
import { formatDuration } from '../../../utils/formatTime';

const RESEND_DELAY_SEC = 30;

interface ResendButtonProps {
  /** By the server's clock. */
  sentAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({
  sentAtMs,
  isLoading,
  onPress,
}: ResendButtonProps) {
  const { t } = useTranslation();
  const elapsedSec = Math.max(0, Math.floor((useNow(1000) - sentAtMs) / 1000));
  const remainingSec = RESEND_DELAY_SEC - elapsedSec;
  return (
    <Button
      variant="plain"
      size="medium"
      label={
        remainingSec > 0
          ? t('auth.code.resendIn', { time: formatDuration(remainingSec) })
          : t('auth.code.resend')
      }
      isDisabled={remainingSec > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
