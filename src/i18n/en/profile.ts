import type { ErrorMessages } from '../ErrorMessages';

export const profile = {
  follow: {
    none: 'Follow',
    back: 'Follow back',
    pending: 'Requested',
    active: 'Following',
  },
  unfollow: {
    title: 'Unfollow @{{handle}}?',
    message: 'To follow them again, you’ll need their approval.',
    confirm: 'Unfollow',
  },
  block: {
    action: 'Block @{{handle}}',
    title: 'Block @{{handle}}?',
    message:
      'You won’t see each other’s posts, streams or messages, and neither of you can follow the other. They won’t be told.',
    confirm: 'Block',
    done: 'You blocked @{{handle}}',
  },
  unblock: {
    action: 'Unblock @{{handle}}',
    title: 'Unblock @{{handle}}?',
    message:
      'You’ll see each other’s public posts again, and they can follow you. They won’t be told.',
    confirm: 'Unblock',
    done: 'You unblocked @{{handle}}',
  },
} as const;

export const profileErrors = {
  block_self: 'You can’t block yourself.',
  follow_unavailable: 'You can’t follow this account.',
} as const satisfies ErrorMessages;
