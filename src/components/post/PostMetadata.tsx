import type { Post } from '../../api/types';
import { useDistanceText } from '../../location/position';
import { formatAge, formatRelativeTime } from '../../utils/formatTime';
import { joinMetadata } from '../../utils/text';
import { AppText } from '../common/AppText';

/** "@ana · 420 m · 2 h ago", or "420 m · 2 h" when compact. */
export function PostMetadata({
  post,
  isCompact = false,
}: {
  post: Post;
  isCompact?: boolean;
}) {
  const distance = useDistanceText(post);
  return (
    <AppText variant="metadata" numberOfLines={isCompact ? 1 : 2}>
      {isCompact
        ? joinMetadata(distance, formatAge(post.createdAt))
        : joinMetadata(
            `@${post.author.handle}`,
            distance,
            formatRelativeTime(post.createdAt),
          )}
    </AppText>
  );
}
