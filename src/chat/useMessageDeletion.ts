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
import { confirmAction } from '../components/common/confirmAction';
import { showErrorToast, showToast } from '../components/common/toast';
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
    const isConfirmed = await confirmAction({
      title: t(`chat.deletion.${name}.title`, { handle }),
      message: t(`chat.deletion.${name}.message`),
      confirmLabel: t(`chat.deletion.${name}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await sendRequest();
      showToast(t(`chat.deletion.${name}.done`, { handle }));
      // A replay does not listen to the socket.
      void queryClient.invalidateQueries({ queryKey: chatKeys.replay(room) });
    } catch (error) {
      showErrorToast(error);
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
