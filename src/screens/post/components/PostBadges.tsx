import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../../api/types';
import { Badge } from '../../../components/common/Badge';
import { Banner } from '../../../components/common/Banner';
import { Sheet } from '../../../components/common/Sheet';
import { visibilityIcons } from '../../../components/common/VisibilityOptions';
import { EventChip } from '../../../components/event/EventChip';
import { PostLayerChips } from '../../../components/layer/PostLayerChips';
import { usePlatform } from '../../../platform/PlatformContext';
import { spacing } from '../../../styles/tokens';
import { formatDistance } from '../../../utils/formatDistance';

export function PostBadges({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { usesMetricSystem } = usePlatform().deviceInfo;
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);
  const accuracy = formatDistance(post.accuracyM, usesMetricSystem);

  return (
    <View style={styles.badges}>
      <Badge
        tone="verified"
        icon="shield-checkmark"
        label={t('common.post.verified')}
        onPress={() => setIsExplanationVisible(true)}
      />
      {post.editorPick && (
        <Badge tone="pick" icon="star" label={t('common.post.pick')} />
      )}
      {post.visibility !== 'public' && (
        <Badge
          icon={visibilityIcons[post.visibility]}
          label={t(`common.visibility.${post.visibility}`)}
        />
      )}
      {post.eventId !== null && <EventChip eventId={post.eventId} />}
      <PostLayerChips postId={post.id} />
      <Sheet
        title={t('common.post.verified')}
        isVisible={isExplanationVisible}
        onClose={() => setIsExplanationVisible(false)}
      >
        <Banner
          tone="verified"
          icon="shield-checkmark"
          title={t('posts.verification.title', { accuracy })}
          message={t('posts.verification.message')}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
