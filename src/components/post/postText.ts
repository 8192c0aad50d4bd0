import type { Post } from '../../api/types';
import { i18n } from '../../i18n';

/** "Photo", "Voice note", "Video", "Live stream" or "Replay". */
export function getPostKindText({
  kind,
  isLive,
}: Pick<Post, 'kind' | 'isLive'>): string {
  return i18n.t(`common.post.${kind === 'live' && !isLive ? 'replay' : kind}`);
}

/** The caption, or the kind of a post that has none. */
export function getPostTitle(
  post: Pick<Post, 'caption' | 'kind' | 'isLive'>,
): string {
  return post.caption || getPostKindText(post);
}

/** The accessible name: "Photo by @ana, First figs are in, Private". */
export function getPostLabel(post: Post): string {
  return [
    i18n.t('common.post.byAuthor', {
      kind: getPostKindText(post),
      handle: post.author.handle,
    }),
    post.caption,
    post.visibility !== 'public' &&
      i18n.t(`common.visibility.${post.visibility}`),
    post.editorPick && i18n.t('common.post.pick'),
    post.isUnderReview && i18n.t('common.post.underReview'),
  ]
    .filter(Boolean)
    .join(', ');
}
