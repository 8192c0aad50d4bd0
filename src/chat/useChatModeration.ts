import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  chatKeys,
  useDeleteSenderMessages,
  type ChatRoom,
} from '../api/chatApi';
import { api } from '../api/client';
import type { UserSummary } from '../api/types';
import { confirmAction } from '../components/common/confirmAction';
import { showErrorToast, showToast } from '../components/common/toast';
import { useRealtimeEmit } from '../realtime/useRealtime';

type ActionName = 'delete' | 'deleteAll' | 'ban' | 'banAndDelete';

/** Each action asks first, and reports its result. Deleted messages leave through the socket. */
export function useChatModeration(room: ChatRoom) {
  const { t } = useTranslation();
  const emit = useRealtimeEmit();
  const queryClient = useQueryClient();
  const { mutateAsync: deleteSenderMessages } = useDeleteSenderMessages(room);
  const banAttendee = (userId: string) =>
    api.put('/events/{id}/bans/{userId}', {
      path: { id: room.roomId, userId },
    });

  async function runAction(
    name: ActionName,
    { handle }: UserSummary,
    action: () => Promise<unknown>,
  ) {
    const isConfirmed = await confirmAction({
      title: t(`chat.moderation.${name}.title`, { handle }),
      message: t(`chat.moderation.${name}.message`),
      confirmLabel: t(`chat.moderation.${name}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await action();
      showToast(t(`chat.moderation.${name}.done`, { handle }));
      void queryClient.invalidateQueries({ queryKey: chatKeys.replay(room) });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    deleteMessage: (messageId: string, sender: UserSummary) =>
      runAction('delete', sender, () => emit('chat:delete', { messageId })),
    deleteAllMessages: (sender: UserSummary) =>
      runAction('deleteAll', sender, () => deleteSenderMessages(sender.id)),
    banSender: (sender: UserSummary) =>
      runAction('ban', sender, () => banAttendee(sender.id)),
    banSenderAndDeleteMessages: (sender: UserSummary) =>
      runAction('banAndDelete', sender, async () => {
        await banAttendee(sender.id);
        await deleteSenderMessages(sender.id);
      }),
  };
}
