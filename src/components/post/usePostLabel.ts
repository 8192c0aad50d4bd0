import { useTranslation } from 'react-i18next';

import type { Post } from '../../api/types';
import { useDistanceText } from '../../location/position';
import { formatRelativeTime } from '../../utils/formatTime';
import { getPostLabel } from './postText';

/** The accessible name of a row or card, which also says where and when: "…, Cole Valley, 420 m away, 2 h ago". */
export function usePostLabel(post: Post): string {
  const { t } = useTranslation();
  const distance = useDistanceText(post);
  return [
    getPostLabel(post),
    post.placeName,
    distance && t('common.location.away', { distance }),
    formatRelativeTime(post.createdAt),
  ]
    .filter(Boolean)
    .join(', ');
}
