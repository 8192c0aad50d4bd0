import type { ErrorMessages } from '../ErrorMessages';

export const chat = {
  title: 'Chat',
  attendees: 'Attendees',
  unavailable: 'This chat isn’t available',
  organizer: 'Organizer',
  seconds: '{{value}}\u00A0s',
  announcement_one: '{{handle}}: {{text}}',
  announcement_other: '{{count}} new messages. {{handle}}: {{text}}',
  jumpToLatest: 'Latest messages',
  olderFailed: 'We couldn’t load earlier messages. Tap to retry.',
  empty: {
    title: 'No messages yet',
    writable: 'Say hello, or ask the others a question.',
    readOnly: 'Messages from the people who are going will show here.',
  },
  composer: {
    label: 'Message',
    overlayPlaceholder: 'Say something…',
    send: 'Send',
  },
  notice: {
    offline: 'You’re offline. You can send once you’re connected.',
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    slowMode: 'Slow mode: one message every {{interval}}',
    slowModeForOthers: 'Slow mode: attendees can send every {{interval}}',
    slowModeWait: 'Slow mode: you can send again in {{time}}',
    rateLimitWait: 'That’s a lot at once. You can send again in {{time}}',
  },
  readOnly: {
    title: 'This chat is read-only',
    not_joined: 'Join the event to send messages.',
    banned: 'The organizer has banned you from this event.',
    closed: 'It’s closed to new messages.',
    unavailable: 'It’s no longer shared with you.',
    viewEvent: 'View event',
  },
  message: {
    label: '{{handle}}: {{text}}',
    hint: 'Opens the options for this message',
    sending: 'Sending…',
    failed: 'Not sent. Tap the message to retry.',
  },
  menu: {
    unsentTitle: 'Message not sent',
    viewProfile: 'View profile',
    report: 'Report message',
    delete: 'Delete message',
    deleteAll: 'Delete all their messages',
  },
  deletion: {
    delete: {
      title: 'Delete this message?',
      message: 'It will disappear for everyone in the chat.',
      confirm: 'Delete',
      done: 'Message deleted',
    },
    deleteAll: {
      title: 'Delete all messages from @{{handle}}?',
      message:
        'Everything they wrote in this chat will disappear for everyone.',
      confirm: 'Delete all',
      done: 'Messages from @{{handle}} deleted',
    },
  },
} as const;

export const chatErrors = {
  chat_read_only: 'This chat is read-only for you.',
  chat_slow_mode: 'Slow mode is on. Wait a moment before sending again.',
} as const satisfies ErrorMessages;
