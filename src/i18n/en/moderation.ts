import type { ErrorMessages } from '../ErrorMessages';

export const moderation = {
  report: {
    title: {
      post: 'Report this post',
      user: 'Report this account',
      message: 'Report this message',
      layer: 'Report this Layer',
      event: 'Report this event',
    },
    intro: 'Only our editors see who sent a report.',
    reason: 'Reason',
    note: 'Add a note (optional)',
    send: 'Send report',
    sent: 'Thanks. Our editors will take a look.',
  },
  reasons: {
    spam: { title: 'Spam', description: 'Ads, scams or repeated content' },
    harassment: {
      title: 'Harassment',
      description: 'Bullying, threats or hate',
    },
    unsafe: {
      title: 'Unsafe',
      description: 'Puts a person or a home at risk',
    },
    other: { title: 'Other', description: 'Something else that’s not right' },
  },
  pick: {
    add: 'Make an editor’s pick',
    remove: 'Remove from editor’s picks',
    added: 'Added to editor’s picks',
    removed: 'Removed from editor’s picks',
    emptyTitle: 'No picks yet',
    emptyMessage: 'Open a public post and make it a pick from its menu.',
  },
  title: 'Moderation queue',
  tabs: { reports: 'Reports', picks: 'Picks', log: 'Log' },
  forbidden: {
    title: 'For editors only',
    message: 'This account can’t review reports.',
  },
  ownedTarget: '{{typeName}} by @{{handle}}',
  actionLabel: '{{action}}: {{target}}',
  targets: {
    post: 'Post',
    user: 'Account',
    message: 'Message',
    layer: 'Layer',
    event: 'Event',
  },
  queue: {
    reportCount_one: '{{count}} report',
    reportCount_other: '{{count}} reports',
    hidden: 'Hidden until reviewed',
    watchLive: 'Watch live',
    openEvent: 'Open event',
    bio: 'Bio',
    noBio: 'No bio',
    eventChat: 'In the chat of {{title}}',
    untitledChat: {
      event: 'In the chat of an event that isn’t public',
      stream: 'In the chat of a live stream',
    },
    rules: 'Rules: {{rules}}',
    dismiss: 'Dismiss',
    dismissed: 'Reports dismissed',
    emptyTitle: 'All clear',
    emptyMessage: 'No reports are waiting. New ones appear here, oldest first.',
  },
  removal: {
    title: {
      post: 'Remove this post?',
      message: 'Remove this message?',
      layer: 'Remove this Layer?',
      event: 'Remove this event?',
      user: 'Suspend {{target}}?',
    },
    content: {
      message:
        'It disappears for everyone, and its owner is told. This can’t be undone.',
      confirm: 'Remove',
      done: 'Removed for everyone',
    },
    user: {
      message:
        'They’re signed out, and their profile, posts, messages and events disappear. Their Layers pass to a co-moderator, or disappear too. This can’t be undone.',
      confirm: 'Suspend',
      done: 'Account suspended',
    },
  },
  log: {
    dismiss: 'Dismissed',
    remove: 'Removed',
    suspend: 'Suspended',
    pick: 'Picked',
    unpick: 'Pick removed',
    formerEditor: 'A former editor',
    emptyTitle: 'Nothing logged yet',
    emptyMessage: 'Every dismissal, removal and pick is recorded here.',
  },
} as const;

export const moderationErrors = {
  editor_not_suspendable: 'An editor’s account can’t be suspended.',
  pick_not_public: 'Only a public post can be an editor’s pick.',
  report_own_content: 'You can’t report something of your own.',
  reports_already_resolved: 'Another editor has already dealt with this.',
} as const satisfies ErrorMessages;
