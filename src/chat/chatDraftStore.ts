import { create } from 'zustand';

import { getRoomKey, type ChatRoom } from '../api/chatApi';
import type { UserSummary } from '../api/types';

export interface UnsentMessage {
  id: string;
  sender: UserSummary;
  text: string;
  sentAt: string;
  state: 'sending' | 'failed';
}

/** What a user has written in a room that the server has not accepted. It outlives the screen. */
interface ChatDraft {
  text: string;
  unsentMessages: UnsentMessage[];
  /** The server time before which slow mode or the rate limit refuses a message. */
  nextSendTimeMs: number;
  /** Why `text` came back to the field. */
  refusal: unknown;
}

const EMPTY_DRAFT: ChatDraft = {
  text: '',
  unsentMessages: [],
  nextSendTimeMs: 0,
  refusal: null,
};

const useDraftStore = create<Partial<Record<string, ChatDraft>>>(() => ({}));

export function getDraftKey(userId: string, room: ChatRoom): string {
  return `${userId}:${getRoomKey(room)}`;
}

/** Subscribes to one field, so that typing renders only the composer. */
export function useChatDraftField<Field extends keyof ChatDraft>(
  draftKey: string,
  field: Field,
): ChatDraft[Field] {
  return useDraftStore(drafts => (drafts[draftKey] ?? EMPTY_DRAFT)[field]);
}

export function updateChatDraft(
  draftKey: string,
  getPatch: (draft: ChatDraft) => Partial<ChatDraft>,
): void {
  useDraftStore.setState(({ [draftKey]: draft = EMPTY_DRAFT }) => ({
    [draftKey]: { ...draft, ...getPatch(draft) },
  }));
}
