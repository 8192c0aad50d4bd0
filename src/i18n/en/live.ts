import type { ErrorMessages } from '../ErrorMessages';

export const live = {
  shareTitle: 'Watch this on Hereabouts',
  showOnMap: 'Show on map',
  viewPost: 'View post',
  viewEvent: 'View event',
  watchReplay: 'Watch replay',
  viewerCount_one: '{{count}} viewer',
  viewerCount_other: '{{count}} viewers',
  tag: { starting: 'Starting', ended: 'Ended' },
  viewer: {
    starting: {
      title: 'Starting soon',
      message: '@{{handle}} is going live.',
    },
    loading: {
      title: 'Joining the stream',
      message: '@{{handle}} is live.',
    },
    reconnecting: {
      title: 'Reconnecting',
      message: 'The video will continue in a moment.',
    },
    ended: {
      title: 'This stream has ended',
      saving: 'The replay will be ready in a moment.',
      ready: 'Watch @{{handle}}’s stream from the start, with its chat.',
    },
    failed: {
      title: 'This stream didn’t start',
      message: 'No video arrived, so there’s no replay.',
    },
  },
  broadcaster: {
    end: 'End',
    flip: 'Flip camera',
    linkDeferred: 'You’re live. That opens after your stream.',
    confirmEnd: {
      title: 'End your stream?',
      message: 'Its replay and chat stay on the map.',
      confirm: 'End stream',
      cancel: 'Stay live',
    },
    finishing: {
      title: 'Sending the last seconds',
      message: 'Keep the app open so that your replay is complete.',
      skip: 'End without them',
    },
    saving: 'Saving your replay',
    saved: 'Your replay is saved.',
    viewReplay: 'View replay',
    warning: {
      offline: {
        title: 'You’re offline',
        message:
          'Still recording. Reconnect within {{timeoutSec}} seconds and nothing is lost.',
      },
      weakConnection: {
        title: 'Weak connection',
        message: 'Still recording, but viewers may see a pause.',
      },
      camera: {
        title: 'Camera interrupted',
        message: 'Your stream ends after {{timeoutSec}} seconds without video.',
      },
      timeLimit: {
        title: '{{remainingMin}} min left',
        message: 'A stream can last up to an hour.',
      },
    },
    outcome: {
      failed: {
        title: 'Your stream didn’t start',
        message:
          'No video reached us, so nothing was posted. Check your connection and go live again.',
      },
      unreachable: {
        title: 'We can’t reach Hereabouts',
        message:
          'Your stream has stopped. What was already sent will be saved as your replay.',
      },
      timeout: {
        title: 'Your stream was interrupted',
        message:
          'No video reached us for too long. Everything before that is in your replay.',
      },
      duration_limit: {
        title: 'That was a full hour',
        message: 'Your stream reached its time limit. The replay is saved.',
      },
      organizer: {
        title: 'The organizer ended your stream',
        message: 'Your replay is still on the map and on your profile.',
      },
      editor: {
        title: 'Your stream was removed',
        message: 'An editor reviewed a report and removed it.',
      },
    },
  },
} as const;

export const liveErrors = {
  stream_ended: 'This stream has ended.',
  segment_corrupt: 'Part of your stream couldn’t be processed.',
} as const satisfies ErrorMessages;
