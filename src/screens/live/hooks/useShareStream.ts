import { useTranslation } from 'react-i18next';

import { useShareLink } from '../../../navigation/useShareLink';

/** The post's link works both during the stream and for its replay. */
export function useShareStream(streamId: string): () => void {
  const { t } = useTranslation();
  const shareLink = useShareLink();
  return () =>
    shareLink({ title: t('live.shareTitle'), path: `p/${streamId}` });
}
