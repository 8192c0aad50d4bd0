import { useQueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';

import { ApiError, hasErrorCode } from '../api/ApiError';
import type { ChatRoom } from '../api/chatApi';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useRealtimeEmit } from '../realtime/useRealtime';
import { getServerTimeMs } from '../utils/serverClock';
import {
  getDraftKey,
  updateChatDraft,
  type UnsentMessage,
} from './chatDraftStore';
import { addToTimeline } from './useTimeline';

/** True when the message may have been stored, or may be on another attempt with the same id. */
function isDeliveryFailure(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network',
    'timeout',
    'service_unavailable',
    'internal_error',
  );
}

/** `sendIntervalSec` is the slow mode that applies to this user. */
export function useChatSending(room: ChatRoom, sendIntervalSec: number) {
  const emit = useRealtimeEmit();
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const draftKey = getDraftKey(currentUser.id, room);

  function replaceUnsent(id: string, ...replacements: UnsentMessage[]) {
    updateChatDraft(draftKey, ({ unsentMessages }) => ({
      unsentMessages: unsentMessages.flatMap(message =>
        message.id === id ? replacements : message,
      ),
    }));
  }

  function delayNextSend(delaySec: number) {
    updateChatDraft(draftKey, () => ({
      nextSendTimeMs: delaySec > 0 ? getServerTimeMs() + delaySec * 1000 : 0,
    }));
  }

  function returnToField({ id, text }: UnsentMessage, error: unknown) {
    const retryAfterSec = error instanceof ApiError ? error.retryAfterSec : 0;
    replaceUnsent(id);
    delayNextSend(retryAfterSec ?? 0);
    updateChatDraft(draftKey, draft => ({
      text: [text, draft.text].filter(Boolean).join('\n'),
      // The countdown explains a refusal that names a delay.
      refusal: retryAfterSec ? null : error,
    }));
  }

  async function deliverMessage(message: UnsentMessage) {
    const { id, text } = message;
    try {
      const { chatMessage } = await emit('chat:send', { ...room, id, text });
      if (chatMessage) {
        addToTimeline(queryClient, chatMessage);
      }
      replaceUnsent(id);
      delayNextSend(sendIntervalSec);
    } catch (error) {
      if (isDeliveryFailure(error)) {
        replaceUnsent(id, { ...message, state: 'failed' });
      } else {
        returnToField(message, error);
      }
    }
  }

  function sendMessage(text: string) {
    const message: UnsentMessage = {
      id: createUuid(),
      sender: currentUser,
      text,
      sentAt: new Date(getServerTimeMs()).toISOString(),
      state: 'sending',
    };
    updateChatDraft(draftKey, ({ unsentMessages }) => ({
      text: '',
      refusal: null,
      unsentMessages: [...unsentMessages, message],
    }));
    void deliverMessage(message);
  }

  function retryMessage(message: UnsentMessage) {
    replaceUnsent(message.id, { ...message, state: 'sending' });
    void deliverMessage(message);
  }

  return {
    draftKey,
    sendMessage,
    retryMessage,
    discardMessage: (id: string) => replaceUnsent(id),
  };
}
