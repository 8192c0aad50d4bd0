import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useEvent, type EventDetails } from '../../../api/eventsApi';
import { usePost, useSaveToggle } from '../../../api/postsApi';
import type { Post } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/IconButton';
import { getAvailableData } from '../../../components/common/QueryState';
import { Spinner } from '../../../components/common/Spinner';
import { Touchable } from '../../../components/common/Touchable';
import { EventStateBadge } from '../../../components/event/EventStateBadge';
import { formatSchedule } from '../../../components/event/eventTime';
import { PostMetadata } from '../../../components/post/PostMetadata';
import { getPostTitle } from '../../../components/post/postText';
import { PostThumbnail } from '../../../components/post/PostThumbnail';
import { useOpenPost } from '../../../components/post/useOpenPost';
import { usePostLabel } from '../../../components/post/usePostLabel';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useDistanceText } from '../../../location/position';
import { usePlatform } from '../../../platform/PlatformContext';
import { sizes, spacing } from '../../../styles/tokens';
import { getServerTimeMs } from '../../../utils/serverClock';
import { joinMetadata } from '../../../utils/text';
import type { Selection } from '../hooks/useMapScreen';
import { EventArtwork } from './EventArtwork';

const ARTWORK_HEIGHT = 118;
const CARD_PADDING = 10;

interface SelectionCardProps {
  selection: Selection;
  onClose: () => void;
}

export function SelectionCard({ selection, onClose }: SelectionCardProps) {
  const { t } = useTranslation();
  return (
    <View>
      {selection.type === 'post' ? (
        <SelectedPost postId={selection.id} />
      ) : (
        <SelectedEvent eventId={selection.id} />
      )}
      <IconButton
        icon="close"
        color="textMuted"
        label={t('map.card.close')}
        onPress={onClose}
        style={styles.close}
      />
    </View>
  );
}

function SelectedPost({ postId }: { postId: string }) {
  const query = usePost(postId);
  const post = getAvailableData(query);
  return post ? <PostCard post={post} /> : <CardStatus query={query} />;
}

function SelectedEvent({ eventId }: { eventId: string }) {
  const query = useEvent(eventId);
  const event = getAvailableData(query);
  return event ? <EventCard event={event} /> : <CardStatus query={query} />;
}

function CardStatus({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();
  const errorMessage = query.error && getErrorMessage(query.error);
  const message = query.isPaused ? t('common.offline.message') : errorMessage;
  return (
    <View style={styles.status}>
      {message ? (
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const openPost = useOpenPost();
  const label = usePostLabel(post);
  const toggleSave = useSaveToggle(post);
  return (
    <>
      <CardLayout
        label={label}
        artwork={<PostThumbnail post={post} style={styles.artwork} />}
        badge={
          <Badge
            tone="verified"
            icon="shield-checkmark"
            label={t('common.post.verified')}
          />
        }
        title={getPostTitle(post)}
        metadata={<PostMetadata post={post} />}
        onPress={() => openPost(post)}
      />
      <IconButton
        icon={post.isSaved ? 'bookmark' : 'bookmark-outline'}
        color={post.isSaved ? 'actionText' : 'text'}
        label={t(post.isSaved ? 'posts.saved' : 'posts.save')}
        onPress={toggleSave}
        style={styles.save}
      />
    </>
  );
}

function EventCard({ event }: { event: EventDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceInfo } = usePlatform();
  const distanceText = useDistanceText(event);
  const detail = joinMetadata(
    formatSchedule(event, deviceInfo, getServerTimeMs()),
    distanceText,
  );
  return (
    <CardLayout
      label={t('map.sheet.eventLabel', { title: event.title, detail })}
      artwork={<EventArtwork style={styles.artwork} />}
      badge={<EventStateBadge state={event.state} />}
      title={event.title}
      metadata={
        <AppText variant="metadata" numberOfLines={2}>
          {detail}
        </AppText>
      }
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}

interface CardLayoutProps {
  label: string;
  artwork: ReactNode;
  badge: ReactNode;
  title: string;
  metadata: ReactNode;
  onPress: () => void;
}

function CardLayout(props: CardLayoutProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      style={styles.layout}
    >
      {!isLargeText && props.artwork}
      <View style={styles.text}>
        {props.badge}
        <AppText variant="heading" numberOfLines={2}>
          {props.title}
        </AppText>
        {props.metadata}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  layout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: CARD_PADDING,
    paddingRight: sizes.touchTarget,
  },
  artwork: { width: '29%', height: ARTWORK_HEIGHT, borderRadius: 18 },
  text: { flex: 1, gap: spacing.xs },
  status: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: ARTWORK_HEIGHT + 2 * CARD_PADDING,
    paddingHorizontal: sizes.touchTarget,
  },
  close: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  save: { position: 'absolute', bottom: spacing.xs, right: spacing.xs },
});
