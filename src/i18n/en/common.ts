import type { ErrorMessages } from '../ErrorMessages';

export const common = {
  appName: 'Hereabouts',
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  more: 'More options',
  openSettings: 'Open Settings',
  remove: 'Remove',
  report: 'Report',
  retry: 'Try again',
  save: 'Save',
  share: 'Share',
  tabPosition: '{{label}}, tab, {{position}} of {{tabCount}}',
  characterCount: '{{length}} / {{maxLength}}',
  tooLong_one: 'That’s {{count}} character too long.',
  tooLong_other: 'That’s {{count}} characters too long.',
  offline: {
    bar: 'You’re offline.',
    title: 'You’re offline',
    message: 'This will load as soon as you’re connected again.',
  },
  loadError: {
    title: 'We couldn’t load this',
    notFoundTitle: 'This isn’t available',
    nextPage: 'We couldn’t load more.',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Your posts and drafts are safe. Try again to pick up where you were.',
  },
  discardChanges: {
    title: 'Discard your changes?',
    message: 'What you’ve entered won’t be saved.',
    keepEditing: 'Keep editing',
  },
  permission: {
    camera: {
      title: 'Camera access is off',
      message:
        'Allow the camera in Settings to capture what’s in front of you.',
    },
    microphone: {
      title: 'Microphone access is off',
      message: 'Allow the microphone in Settings to record sound.',
    },
    location: {
      title: 'Location is off',
      message: 'Allow location in Settings to see what’s near you and to post.',
    },
  },
  visibility: {
    title: 'Who can see this?',
    public: 'Public',
    followers: 'Followers',
    private: 'Private',
  },
  tabs: {
    Map: 'Map',
    Layers: 'Layers',
    Events: 'Events',
    Profile: 'Profile',
    create: 'Create',
    createNeedsLocation: 'Create, needs location',
    locationTitle: 'Posting needs your location',
    locationMessage:
      'Every post is pinned where it was made. Turn on location to drop a pin.',
  },
  location: {
    turnOn: 'Turn on location',
    notNow: 'Not now',
    you: 'Your location',
    use: 'Use my location',
    unknown: 'We don’t have your location yet. Tap the map instead.',
    away: '{{distance}} away',
    map: 'Map of {{name}}',
  },
  post: {
    photo: 'Photo',
    voice: 'Voice note',
    video: 'Video',
    live: 'Live stream',
    replay: 'Replay',
    liveTag: 'LIVE',
    underReview: 'Under review',
    pick: 'Editor’s pick',
    verified: 'Verified here',
    byAuthor: '{{kind}} by @{{handle}}',
  },
  // A no-break space keeps each number on the line of its unit.
  units: {
    meters: '{{value}}\u00A0m',
    kilometers: '{{value}}\u00A0km',
    feet: '{{value}}\u00A0ft',
    miles: '{{value}}\u00A0mi',
    minutes: '{{value}}\u00A0min',
    hours: '{{value}}\u00A0h',
    days: '{{value}}\u00A0d',
    thousands: '{{value}}k',
    millions: '{{value}}M',
  },
  time: {
    now: 'now',
    justNow: 'just now',
    ago: '{{age}} ago',
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
  },
} as const;

export const commonErrors = {
  network: 'We can’t reach Hereabouts. Check your connection.',
  timeout: 'That took too long. Check your connection.',
  invalid_request:
    'Something you entered can’t be used. Check it and try again.',
  forbidden: 'You don’t have permission to do that.',
  not_found: 'It may have been removed, or it isn’t shared with you.',
  id_conflict: 'That couldn’t be saved. Please start again.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'That’s a lot at once. Wait a moment and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Hereabouts is briefly unavailable. Please try again.',
  unknown: 'Something went wrong. Please try again.',
} as const satisfies ErrorMessages;
