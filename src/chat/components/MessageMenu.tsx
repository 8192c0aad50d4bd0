import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  type MenuAction,
} from '../../components/common/ActionMenu';
import type { SheetControlProps } from '../../components/common/Sheet';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { usePlatform } from '../../platform/PlatformContext';
import { formatClockTime } from '../../utils/formatTime';
import { joinMetadata } from '../../utils/text';
import type { UnsentMessage } from '../chatDraftStore';
import { isUnsent, type Chat, type ChatItem } from '../useChatRoom';
import { useMessageActions } from '../useMessageActions';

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
  const [isReporting, setIsReporting] = useState(false);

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
  if (isUnsent(item)) {
    return (
      <ActionMenu
        {...sheetProps}
        title={t('chat.menu.unsentTitle')}
        actions={listUnsentActions(item)}
      />
    );
  }
  return (
    <>
      <ActionMenu
        {...sheetProps}
        title={joinMetadata(
          `@${item.sender.handle}`,
          formatClockTime(item.sentAt, uses24HourClock),
        )}
        actions={listMessageActions(item, () => setIsReporting(true))}
      />
      <ReportSheet
        targetType="message"
        targetId={item.id}
        isVisible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
