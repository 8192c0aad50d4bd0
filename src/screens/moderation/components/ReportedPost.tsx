import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { visibilityIcons } from '../../../components/common/VisibilitySheet';
import { spacing } from '../../../styles/tokens';
import { PickButton } from './PickButton';
import { ReportedMedia } from './ReportedMedia';

export function ReportedPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { caption, placeName, visibility } = post;
  return (
    <View style={styles.post}>
      <ReportedMedia post={post} />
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
