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
      description: 'Puts someone or their home at risk',
    },
    other: { title: 'Other', description: 'Something else that’s not right' },
  },
  pick: {
    add: 'Make an editor’s pick',
    remove: 'Remove from editor’s picks',
    added: 'Added to editor’s picks',
    removed: 'Removed from editor’s picks',
  },
} as const;

export const moderationErrors = {
  editor_not_suspendable: 'An editor’s account can’t be suspended.',
  pick_not_public: 'Only a public post can be an editor’s pick.',
  report_own_content: 'You can’t report something of your own.',
  reports_already_resolved: 'Another editor has already dealt with this.',
} as const satisfies ErrorMessages;
