import { useTranslation } from 'react-i18next';

import type { Post } from '../../../api/types';
import { UserRow } from '../../../components/common/UserRow';
import { AuthorFollowButton } from '../../../components/people/AuthorFollowButton';
import { formatRelativeTime } from '../../../utils/formatTime';
import { joinMetadata } from '../../../utils/text';

export function PostAuthor({ post }: { post: Post }) {
  const { t } = useTranslation();
  return (
    <UserRow
      user={post.author}
      numberOfLines={2}
      detail={joinMetadata(
        formatRelativeTime(post.createdAt),
        post.editedAt && t('posts.edited'),
      )}
      trailing={<AuthorFollowButton userId={post.author.id} />}
    />
  );
}
