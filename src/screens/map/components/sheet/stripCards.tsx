import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { MapEvent } from '../../../../api/mapApi';
import type { Post } from '../../../../api/types';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Skeleton } from '../../../../components/common/Skeleton';
import { Touchable } from '../../../../components/common/Touchable';
import { useEventScheduleText } from '../../../../components/event/useEventScheduleText';
import { PostMetadata } from '../../../../components/post/PostMetadata';
import { getPostTitle } from '../../../../components/post/postText';
import { PostThumbnail } from '../../../../components/post/PostThumbnail';
import { useOpenPost } from '../../../../components/post/useOpenPost';
import { usePostLabel } from '../../../../components/post/usePostLabel';
import { createThemedStyles } from '../../../../styles/theme';
import { EventArtwork } from '../EventArtwork';

const CARD_WIDTH = 132;
const SKELETON_CARD_COUNT = 4;

/** Grows with the text, so that a card shows as much of its title at every text size. */
function useCardWidth() {
  return { width: CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale) };
}

export const PostStripCard = memo(function PostStripCardContent({
  post,
}: {
  post: Post;
}) {
  const styles = useStyles();
  const cardWidth = useCardWidth();
  const openPost = useOpenPost();
  const label = usePostLabel(post);
  return (
    <Touchable
      aria-label={label}
      onPress={() => openPost(post)}
      style={[styles.card, cardWidth]}
    >
      <PostThumbnail post={post} style={styles.artwork} />
      <AppText variant="label" numberOfLines={1}>
        {getPostTitle(post)}
      </AppText>
      <PostMetadata post={post} isCompact />
    </Touchable>
  );
});

export function EventStripCard({ event }: { event: MapEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cardWidth = useCardWidth();
  const navigation = useNavigation();
  const scheduleText = useEventScheduleText(event);
  return (
    <Touchable
      aria-label={t('map.sheet.eventLabel', {
        title: event.title,
        detail: scheduleText,
      })}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
      style={[styles.card, cardWidth]}
    >
      <EventArtwork style={styles.artwork} />
      <AppText variant="label" numberOfLines={1}>
        {event.title}
      </AppText>
      <AppText variant="metadata" color="eventText" numberOfLines={1}>
        {scheduleText}
      </AppText>
    </Touchable>
  );
}

export function SeeAllCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('map.sheet.seeAll')}
      onPress={onPress}
      style={[styles.artwork, styles.seeAll]}
    >
      <Icon name="list" />
      <AppText variant="label">{t('map.sheet.seeAll')}</AppText>
    </Touchable>
  );
}

export function StripSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
          <View key={index}>
            <View style={[styles.artwork, { width: CARD_WIDTH }]} />
            <View style={styles.titleLine} />
            <View style={styles.detailLine} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { gap: 1 },
  artwork: {
    minWidth: CARD_WIDTH,
    height: 94,
    marginBottom: 6,
    borderRadius: radius.control,
  },
  seeAll: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surface,
  },
  skeleton: { flexDirection: 'row', gap: 10, paddingLeft: spacing.screen },
  titleLine: { width: 104, height: 13, marginTop: 3, borderRadius: 7 },
  detailLine: { width: 72, height: 10, marginTop: 8, borderRadius: 5 },
}));
