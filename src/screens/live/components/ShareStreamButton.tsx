import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { useShareStream } from '../hooks/useShareStream';

export function ShareStreamButton({ streamId }: { streamId: string }) {
  const { t } = useTranslation();
  const shareStream = useShareStream(streamId);
  return (
    <IconButton
      icon="share-outline"
      label={t('common.share')}
      variant="translucent"
      onPress={shareStream}
    />
  );
}
