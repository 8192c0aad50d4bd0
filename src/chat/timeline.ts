import type { ChatMessage } from '../api/chatApi';
import type { Schemas } from '../api/types';

/**
 * The loaded part of a chat. The server numbers messages and deletions in one sequence, and they
 * may arrive out of order, twice or not at all.
 */
export interface Timeline {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Kept so that a message that arrives after its deletion stays deleted. */
  deletedIds: ReadonlySet<string>;
  /** Every change up to this number has been applied. */
  syncedSequence: number;
  /** The numbers of the applied changes that lie beyond a gap. */
  laterSequences: number[];
  olderCursor: string | null;
}

interface Update {
  messages?: ChatMessage[];
  deletedMessageIds?: string[];
}

export function createTimeline(history: Schemas['ChatHistory']): Timeline {
  return {
    messages: [...history.items].reverse(),
    deletedIds: new Set(),
    syncedSequence: history.lastSequence,
    laterSequences: [],
    olderCursor: history.nextCursor,
  };
}

function mergeUpdate(
  timeline: Timeline,
  { messages = [], deletedMessageIds = [] }: Update,
): Timeline {
  const knownIds = new Set(timeline.messages.map(message => message.id));
  const newMessages = messages.filter(message => !knownIds.has(message.id));
  if (newMessages.length === 0 && deletedMessageIds.length === 0) {
    return timeline;
  }
  const deletedIds = new Set([...timeline.deletedIds, ...deletedMessageIds]);
  return {
    ...timeline,
    deletedIds,
    messages: [...timeline.messages, ...newMessages]
      .filter(message => !deletedIds.has(message.id))
      .sort((first, second) => first.sequence - second.sequence),
  };
}

function advanceSequence(
  timeline: Timeline,
  knownSequence: number,
  appliedSequences: number[],
): Timeline {
  const sequences = new Set(appliedSequences);
  let syncedSequence = Math.max(timeline.syncedSequence, knownSequence);
  while (sequences.has(syncedSequence + 1)) {
    syncedSequence += 1;
  }
  const laterSequences = [...sequences].filter(
    sequence => sequence > syncedSequence,
  );
  return { ...timeline, syncedSequence, laterSequences };
}

/** Applies one message or deletion from the socket. */
export function applyChange(
  timeline: Timeline,
  sequence: number,
  update: Update,
): Timeline {
  return advanceSequence(mergeUpdate(timeline, update), 0, [
    ...timeline.laterSequences,
    sequence,
  ]);
}

/** Applies a page of the catch-up, which closes every gap up to its `lastSequence`. */
export function applyCatchUp(
  timeline: Timeline,
  changes: Schemas['ChatChanges'],
): Timeline {
  return advanceSequence(
    mergeUpdate(timeline, changes),
    changes.lastSequence,
    timeline.laterSequences,
  );
}

export function applyOlderPage(
  timeline: Timeline,
  { items, nextCursor }: Schemas['ChatHistory'],
): Timeline {
  return {
    ...mergeUpdate(timeline, { messages: items }),
    olderCursor: nextCursor,
  };
}
