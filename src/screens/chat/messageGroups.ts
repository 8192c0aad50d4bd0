import moment from 'moment';

import type { ChatItem } from '../../chat/useChatRoom';

/** A longer pause starts a new group, under its own time. */
const MAX_GROUP_PAUSE_MINUTES = 15;

/** True when `item` is the first of its day, or follows a long pause. */
export function needsSeparator(
  previous: ChatItem | undefined,
  item: ChatItem,
): boolean {
  if (!previous) {
    return true;
  }
  const time = moment(item.sentAt);
  return (
    !time.isSame(previous.sentAt, 'day') ||
    time.diff(previous.sentAt, 'minutes') >= MAX_GROUP_PAUSE_MINUTES
  );
}

/** A group shows its sender's name once at the top, and their avatar once at the bottom. */
export function isSameGroup(
  first: ChatItem | undefined,
  second: ChatItem | undefined,
): boolean {
  return (
    first !== undefined &&
    first.sender.id === second?.sender.id &&
    !needsSeparator(first, second)
  );
}
