import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageTouchable } from '../../../chat/components/MessageTouchable';
import { UnsentState } from '../../../chat/components/UnsentState';
import { isUnsent, type ChatItem } from '../../../chat/useChatRoom';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { usePlatform } from '../../../platform/PlatformContext';
import { createThemedStyles } from '../../../styles/theme';
import { formatClockTime, formatDay } from '../../../utils/formatTime';
import { collapseBlankLines, joinMetadata } from '../../../utils/text';

export const AVATAR_SIZE = 30;
const JOINED_CORNER_RADIUS = 6;

interface MessageRowProps {
  item: ChatItem;
  isOwn: boolean;
  isOrganizer: boolean;
  hasSeparator: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  onSelect: (item: ChatItem) => void;
}

export const MessageRow = memo(function MessageRowContent(
  props: MessageRowProps,
) {
  const { item, isOwn, hasSeparator, isFirstInGroup } = props;
  const styles = useStyles();
  const { uses24HourClock } = usePlatform().deviceInfo;
  return (
    <View style={isFirstInGroup ? styles.groupStart : styles.groupRest}>
      {hasSeparator && (
        <AppText
          role="heading"
          variant="metadata"
          align="center"
          style={styles.separator}
        >
          {joinMetadata(
            formatDay(item.sentAt),
            formatClockTime(item.sentAt, uses24HourClock),
          )}
        </AppText>
      )}
      {isOwn ? <OwnMessage {...props} /> : <ReceivedMessage {...props} />}
    </View>
  );
});

function OwnMessage({ item, isFirstInGroup, onSelect }: MessageRowProps) {
  const styles = useStyles();
  const isPending = isUnsent(item);
  return (
    <View style={styles.own}>
      <MessageTouchable
        item={item}
        onSelect={onSelect}
        style={[
          styles.bubble,
          styles.ownBubble,
          !isFirstInGroup && styles.joinedOwnBubble,
          isPending && styles.unsentBubble,
        ]}
      >
        <AppText color={isPending ? 'text' : 'onAction'}>
          {collapseBlankLines(item.text)}
        </AppText>
      </MessageTouchable>
      {isPending && <UnsentState state={item.state} />}
    </View>
  );
}

function ReceivedMessage({
  item,
  isOrganizer,
  isFirstInGroup,
  isLastInGroup,
  onSelect,
}: MessageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      {isFirstInGroup && (
        <AppText variant="metadata" style={styles.senderName}>
          {item.sender.handle}
          {isOrganizer && (
            <>
              {' · '}
              <AppText variant="tag" color="eventText">
                {t('chat.organizer')}
              </AppText>
            </>
          )}
        </AppText>
      )}
      <View style={styles.received}>
        <View style={styles.avatarSlot}>
          {isLastInGroup && <Avatar user={item.sender} size={AVATAR_SIZE} />}
        </View>
        <MessageTouchable
          item={item}
          onSelect={onSelect}
          style={[
            styles.bubble,
            styles.receivedBubble,
            !isFirstInGroup && styles.joinedReceivedBubble,
          ]}
        >
          <AppText>{collapseBlankLines(item.text)}</AppText>
        </MessageTouchable>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  groupStart: { paddingTop: spacing.md },
  groupRest: { paddingTop: 3 },
  separator: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  own: { alignItems: 'flex-end', gap: spacing.xs },
  ownBubble: {
    borderBottomRightRadius: JOINED_CORNER_RADIUS,
    backgroundColor: colors.action,
  },
  joinedOwnBubble: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  unsentBubble: { backgroundColor: colors.actionSurface },
  senderName: {
    marginLeft: AVATAR_SIZE + spacing.sm + 6,
    marginBottom: 3,
  },
  received: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  avatarSlot: { width: AVATAR_SIZE },
  receivedBubble: {
    borderBottomLeftRadius: JOINED_CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  joinedReceivedBubble: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
}));
