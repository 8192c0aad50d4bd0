import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ChatMessage, ChatRoom } from '../../api/chatApi';
import { useCurrentUser } from '../../auth/useCurrentUser';
import {
  ActionMenu,
  type MenuAction,
} from '../../components/common/ActionMenu';
import type { SheetControlProps } from '../../components/common/Sheet';
import { usePlatform } from '../../platform/PlatformContext';
import { formatClockTime } from '../../utils/formatTime';
import { joinMetadata } from '../../utils/text';
import type { UnsentMessage } from '../chatDraftStore';
import { useChatModeration } from '../useChatModeration';
import { isUnsent, type Chat, type ChatItem } from '../useChatRoom';

interface MessageMenuProps extends SheetControlProps {
  /** A `Chat`. A replay, where nothing is sent, passes only `room` and `isModerator`. */
  chat: Pick<Chat, 'room' | 'isModerator'> &
    Partial<Pick<Chat, 'retryMessage' | 'discardMessage'>>;
  item: ChatItem | null;
}

export function MessageMenu({ chat, item, ...sheetProps }: MessageMenuProps) {
  const { t } = useTranslation();
  const { uses24HourClock } = usePlatform().deviceInfo;
  const listMessageActions = useMessageActions(chat.room, chat.isModerator);

  function listUnsentActions(message: UnsentMessage): MenuAction[] {
    return [
      {
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => chat.retryMessage?.(message),
      },
      {
        label: t('common.discard'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => chat.discardMessage?.(message.id),
      },
    ];
  }

  if (!item) {
    return null;
  }
  return isUnsent(item) ? (
    <ActionMenu
      {...sheetProps}
      title={t('chat.menu.unsentTitle')}
      actions={listUnsentActions(item)}
    />
  ) : (
    <ActionMenu
      {...sheetProps}
      title={joinMetadata(
        `@${item.sender.handle}`,
        formatClockTime(item.sentAt, uses24HourClock),
      )}
      actions={listMessageActions(item)}
    />
  );
}

function useMessageActions(room: ChatRoom, isModerator: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const moderation = useChatModeration(room);
  const currentUser = useCurrentUser();

  return ({ id, sender }: ChatMessage): (MenuAction | false)[] => {
    const isOwn = sender.id === currentUser.id;
    const canModerateSender = isModerator && !isOwn;
    const canBan = canModerateSender && room.roomType === 'event';
    return [
      !isOwn && {
        label: t('chat.menu.viewProfile'),
        icon: 'person-outline',
        onPress: () =>
          navigation.navigate('UserProfile', { handle: sender.handle }),
      },
      (isOwn || isModerator) && {
        label: t('chat.menu.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => void moderation.deleteMessage(id, sender),
      },
      canModerateSender && {
        label: t('chat.menu.deleteAll'),
        icon: 'trash-bin-outline',
        isDestructive: true,
        onPress: () => void moderation.deleteAllMessages(sender),
      },
      canBan && {
        label: t('chat.menu.ban'),
        icon: 'ban-outline',
        isDestructive: true,
        onPress: () => void moderation.banSender(sender),
      },
      canBan && {
        label: t('chat.menu.banAndDelete'),
        icon: 'shield-outline',
        isDestructive: true,
        onPress: () => void moderation.banSenderAndDeleteMessages(sender),
      },
    ];
  };
}
