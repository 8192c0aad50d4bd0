import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  chatKeys,
  useDeleteSenderMessages,
  type ChatMessage,
  type ChatRoom,
} from '../api/chatApi';
import type { UserSummary } from '../api/types';
import type { MenuAction } from '../components/common/ActionMenu';
import { runConfirmedRequest } from '../components/common/runConfirmedRequest';
import { useRealtimeEmit } from '../realtime/useRealtime';

/** Each action asks first and reports its result. Deleted messages leave through the socket. */
export function useMessageDeletion(room: ChatRoom) {
  const { t } = useTranslation();
  const emit = useRealtimeEmit();
  const queryClient = useQueryClient();
  const { mutateAsync: deleteSenderMessages } = useDeleteSenderMessages(room);

  async function runDeletion(
    name: 'delete' | 'deleteAll',
    { handle }: UserSummary,
    sendRequest: () => Promise<unknown>,
  ) {
    const isDeleted = await runConfirmedRequest({
      title: t(`chat.deletion.${name}.title`, { handle }),
      message: t(`chat.deletion.${name}.message`),
      confirmLabel: t(`chat.deletion.${name}.confirm`),
      isDestructive: true,
      sendRequest,
      successMessage: t(`chat.deletion.${name}.done`, { handle }),
    });
    if (isDeleted) {
      // A replay does not listen to the socket.
      void queryClient.invalidateQueries({ queryKey: chatKeys.replay(room) });
    }
  }

  return {
    buildDeleteAction: ({ id, sender }: ChatMessage): MenuAction => ({
      label: t('chat.menu.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () =>
        void runDeletion('delete', sender, () =>
          emit('chat:delete', { messageId: id }),
        ),
    }),
    buildDeleteAllAction: (sender: UserSummary): MenuAction => ({
      label: t('chat.menu.deleteAll'),
      icon: 'trash-bin-outline',
      isDestructive: true,
      onPress: () =>
        void runDeletion('deleteAll', sender, () =>
          deleteSenderMessages(sender.id),
        ),
    }),
  };
}
