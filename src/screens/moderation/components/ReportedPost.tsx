import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { visibilityIcons } from '../../../components/common/VisibilityOptions';
import { ReviewMedia } from '../../../components/post/ReviewMedia';
import { useOpenPost } from '../../../components/post/useOpenPost';
import { spacing } from '../../../styles/tokens';
import { PickButton } from './PickButton';

/** The media plays in the card, because a hidden post has no Post screen. */
export function ReportedPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  const openPost = useOpenPost();
  const { caption, placeName, visibility, width, height } = post;
  const aspectRatio = width && height ? Math.max(1, width / height) : 1;
  return (
    <View style={styles.post}>
      <ReviewMedia
        post={post}
        style={post.kind !== 'voice' && { aspectRatio }}
      />
      {post.isLive && (
        <Button
          variant="soft"
          size="medium"
          icon="radio-outline"
          label={t('moderation.queue.watchLive')}
          onPress={() => openPost(post)}
        />
      )}
      {caption !== '' && <AppText>{caption}</AppText>}
      <View style={styles.details}>
        <View style={styles.badges}>
          {post.isUnderReview && (
            <Badge
              tone="warning"
              icon="eye-off"
              label={t('moderation.queue.hidden')}
            />
          )}
          <Badge
            icon={visibilityIcons[visibility]}
            label={t(`common.visibility.${visibility}`)}
          />
          {placeName !== null && (
            <Badge icon="location-outline" label={placeName} />
          )}
        </View>
        <PickButton post={post} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  post: { gap: spacing.sm, marginTop: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
