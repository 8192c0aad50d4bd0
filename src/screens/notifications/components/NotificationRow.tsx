import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification } from '../../../api/notificationsApi';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { IconTile } from '../../../components/common/IconTile';
import { RemoteImage } from '../../../components/common/RemoteImage';
import { Touchable } from '../../../components/common/Touchable';
import { buildAppLink } from '../../../navigation/deepLinks';
import { openLink } from '../../../navigation/pendingLink';
import { describeNotification } from '../../../notifications/describeNotification';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles } from '../../../styles/theme';
import { formatAge, formatRelativeTime } from '../../../utils/formatTime';

const PICTURE_SIZE = 46;
const KIND_BADGE_SIZE = 22;

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationRow({ notification, isNew }: NotificationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { deviceInfo } = usePlatform();
  const { actor, post, createdAt } = notification;
  const { icon, tone, title, body, path } = describeNotification(
    notification,
    deviceInfo,
  );
  const label = [
    isNew && t('notifications.unread'),
    title,
    body,
    formatRelativeTime(createdAt),
  ]
    .filter(Boolean)
    .join(', ');
  const style = [styles.row, isNew && styles.newRow];
  const content = (
    <>
      {actor ? (
        <View>
          <Avatar user={actor} size={PICTURE_SIZE} />
          <View style={styles.kindBadge}>
            <IconTile icon={icon} tone={tone} size={KIND_BADGE_SIZE} isRound />
          </View>
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={PICTURE_SIZE} isRound />
      )}
      <View style={styles.text}>
        <AppText variant="label">
          {title}
          <AppText variant="metadata">{` · ${formatAge(createdAt)}`}</AppText>
        </AppText>
        <AppText color="textMuted" style={styles.body}>
          {body}
        </AppText>
      </View>
      {post?.thumbUrl ? (
        <RemoteImage
          uri={post.thumbUrl}
          thumbhash={post.thumbhash}
          style={styles.thumbnail}
        />
      ) : null}
    </>
  );

  return path === null ? (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  ) : (
    <Touchable
      aria-label={label}
      onPress={() => openLink(buildAppLink(path))}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radius, spacing, typography }) => ({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: -spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: 10,
      borderRadius: radius.control,
    },
    newRow: { backgroundColor: colors.surface },
    kindBadge: {
      position: 'absolute',
      right: -6,
      bottom: -6,
      padding: 2,
      borderRadius: radius.round,
      backgroundColor: colors.background,
    },
    text: { flex: 1, gap: 1 },
    body: {
      fontSize: typography.label.fontSize,
      lineHeight: typography.label.lineHeight,
    },
    thumbnail: {
      width: PICTURE_SIZE,
      height: PICTURE_SIZE,
      borderRadius: radius.tile,
    },
  }),
);
