import type { ErrorMessages } from '../ErrorMessages';

export const notifications = {
  title: 'Notifications',
  bellUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  sections: { new: 'New', earlier: 'Earlier' },
  empty: {
    title: 'Nothing new yet',
    message:
      'Follows, Layer decisions and changes to your events will show here.',
  },
  someone: 'Someone',
  quotedName: '“{{name}}”',
  anEvent: 'an event',
  aLayer: 'a Layer',
  unknown: 'Update the app to read this notification.',
  reminder: 'Starts in {{minutes}} minutes at {{placeName}}.',
  summary: {
    title: 'While you were away',
    body: 'You have {{count}} new notifications.',
  },
  types: {
    follow: { title: 'New follower', body: '{{actor}} started following you.' },
    follow_request: {
      title: 'Follow request',
      body: '{{actor}} asked to follow you.',
    },
    follow_accepted: {
      title: 'Request accepted',
      body: 'You now follow {{actor}}.',
    },
    layer_invitation: {
      title: 'Invitation to moderate',
      body: '{{actor}} invited you to help run {{layer}}.',
    },
    layer_submission: {
      title: 'Post to review',
      body: '{{actor}} submitted a post to {{layer}}.',
    },
    layer_transferred: {
      title: 'You’re the new owner',
      body: '{{layer}} is yours now.',
    },
    layer_removed: {
      title: 'Layer closed',
      body: 'A Layer you helped run has closed. Its posts stay on the map.',
    },
    submission_cancelled: {
      title: 'Layer closed',
      body: 'A Layer closed before it reviewed what you submitted. The post stays on the map.',
    },
    submission_approved: {
      title: 'Submission approved',
      body: 'What you submitted is now in {{layer}}.',
    },
    submission_rejected: {
      title: 'Submission declined',
      body: 'What you submitted wasn’t added to {{layer}}.',
    },
    submission_removed: {
      title: 'Removed from a Layer',
      body: 'A post you submitted was taken out of {{layer}}.',
    },
    event_changed: {
      title: 'Event changed',
      body: '{{event}} has a new time or place.',
    },
    event_cancelled: {
      title: 'Event cancelled',
      body: '{{event}} isn’t going ahead.',
    },
    event_removed: {
      title: 'Event removed',
      body: 'An event you joined ({{start}}) is no longer on Hereabouts.',
    },
    event_reminder: {
      title: 'Starting soon',
      body: '{{event}} is about to begin.',
    },
    attendee_removed: {
      title: 'Removed from an event',
      body: 'The organizer removed you from {{event}}.',
    },
    attendee_banned: {
      title: 'Banned from an event',
      body: 'The organizer banned you from {{event}}.',
    },
    event_post_removed: {
      title: 'Post removed from an event',
      body: 'The organizer took your post out of {{event}}.',
    },
    post_picked: {
      title: 'Editor’s pick',
      body: 'Our editors picked your post.',
    },
    content_removed: {
      title: 'Content removed',
      body: 'Our editors removed something you shared after it was reported.',
    },
    live_started: {
      title: 'Live now',
      body: '{{actor}} is live. Tap to watch.',
    },
    live_ended: {
      title: 'Replay',
      body: '{{actor}} was live. Watch the replay.',
    },
  },
  settings: {
    title: 'Notification settings',
    device: {
      title: 'Allow alerts on this phone',
      description: 'Without them, notifications stay in your inbox',
      allowed: 'Alerts are on for this phone',
      denied: 'Alerts are off for this phone',
    },
    footnote:
      'Reminders arrive even when Hereabouts is closed. Other alerts arrive while it’s open, or the next time you open it.',
    sections: {
      people: 'People',
      layers: 'Layers',
      events: 'Events',
      posts: 'Your posts',
    },
    topics: {
      followers: { title: 'New followers', description: 'Someone follows you' },
      followRequests: {
        title: 'Follow requests',
        description: 'You get one, or yours is accepted',
      },
      live: {
        title: 'Live streams',
        description: 'Someone you follow goes live',
      },
      layerRoles: {
        title: 'Invitations',
        description: 'You’re asked to moderate or own a Layer',
      },
      layerQueue: {
        title: 'Posts to review',
        description: 'A post waits in a Layer you moderate',
      },
      layerDecisions: {
        title: 'Decisions',
        description: 'Your submission is approved, declined or removed',
      },
      layerRemovals: {
        title: 'Closed Layers',
        description: 'A Layer you help run or submitted to closes',
      },
      eventReminders: {
        title: 'Reminders',
        description: '{{minutes}} minutes before an event you joined',
      },
      eventChanges: {
        title: 'Changes',
        description: 'The time or place changes, or it’s cancelled',
      },
      eventModeration: {
        title: 'Organizer decisions',
        description: 'You or your post is removed from an event',
      },
      picks: {
        title: 'Editor’s picks',
        description: 'Our editors pick your post',
      },
      removals: {
        title: 'Removals',
        description: 'Our editors remove something you shared',
      },
    },
  },
} as const;

export const notificationsErrors = {} as const satisfies ErrorMessages;
