import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useModeratedEventPosts,
  type ModeratedEventPost,
} from '../../../../api/eventModerationApi';
import type { EventDetails } from '../../../../api/eventsApi';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { PagedList } from '../../../../components/common/PagedList';
import { PostRow } from '../../../../components/post/PostRow';
import { radius } from '../../../../styles/tokens';
import { formatRelativeTime } from '../../../../utils/formatTime';
import { joinMetadata } from '../../../../utils/text';
import { isEventOpen } from '../../eventRules';
import { NoEventPosts } from '../detail/NoEventPosts';
import { ModerationButton } from './ModerationButton';
import type { ModerationTarget } from './ModerationMenu';

interface ModeratedPostsProps {
  event: EventDetails;
  onSelect: (target: ModerationTarget) => void;
}

export function ModeratedPosts({ event, onSelect }: ModeratedPostsProps) {
  const { t } = useTranslation();
  const postsQuery = useModeratedEventPosts(event.id);

  function renderPost({ id, author, createdAt, post }: ModeratedEventPost) {
    const button = (
      <ModerationButton
        handle={author.handle}
        onPress={() => onSelect({ user: author, postId: id })}
      />
    );
    return post ? (
      <PostRow post={post} trailing={button} />
    ) : (
      <ListRow
        leading={
          <Card style={styles.placeholder}>
            <Icon name="eye-off-outline" size={24} color="textMuted" />
          </Card>
        }
        title={t('events.moderation.hiddenPost')}
        description={joinMetadata(
          `@${author.handle}`,
          formatRelativeTime(createdAt),
        )}
        trailing={button}
      />
    );
  }

  return (
    <PagedList
      query={postsQuery}
      getKey={({ id }) => id}
      renderItem={renderPost}
      emptyState={<NoEventPosts category="posts" isOpen={isEventOpen(event)} />}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: 92,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
