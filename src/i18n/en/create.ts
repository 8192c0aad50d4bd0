import type { ErrorMessages } from '../ErrorMessages';

const UNCONFIRMED_LOCATION =
  "We couldn't confirm your location. Move to open sky and retry.";

export const create = {
  title: 'New post',
  draftTitle: 'Draft',
  optional: 'Optional',
  kindLabel: 'Kind of post',
  kind: { photo: 'Photo', voice: 'Voice', video: 'Video', live: 'Live' },
  capture: {
    photo: {
      title: 'Take a photo',
      message: 'Show what’s in front of you right now.',
    },
    voice: {
      title: 'Record a voice note',
      message: 'Up to 3 minutes of what you hear or think.',
    },
    video: { title: 'Record a video', message: 'Up to 60 seconds.' },
    live: {
      title: 'Stream from this spot',
      message:
        'People watch and chat as it happens. The replay stays on the map.',
    },
    photoPreview: 'Your photo',
    retake: 'Retake',
    recordAgain: 'Record again',
    recording: 'Recording',
    stop: 'Stop recording',
    elapsed: '{{elapsed}} / {{limit}}',
    cameraFailed: 'The camera couldn’t start. Please try again.',
    recordingFailed: 'That couldn’t be recorded. Please try again.',
    saveFailed: 'That couldn’t be saved. Free up some storage and try again.',
    previewFailed: 'This photo can’t be shown.',
  },
  replaceMedia: {
    switchTitle: 'Switch to {{kind}}?',
    switchConfirm: 'Delete and switch',
    recordTitle: 'Record it again?',
    recordMessage: 'The new recording replaces this one.',
    keep: 'Keep it',
    photo: 'Your photo will be deleted. Your caption stays.',
    voice: 'Your voice note will be deleted. Your caption stays.',
    video: 'Your video will be deleted. Your caption stays.',
  },
  location: {
    searching: 'Finding your location…',
    confirmed: 'Location confirmed',
    weak: 'Weak GPS signal',
    weakMessage: 'Posting needs {{distance}} or better.',
    accuracy: 'within {{distance}}',
    mocked: 'Simulated location',
    approximate: 'Precise location is off',
    approximateMessage: 'A pin needs your exact spot.',
    denied: 'Location is off',
    deniedMessage: 'Every post is pinned where it was made.',
    turnOn: 'Turn on',
    moved: 'You’ve moved on',
    movedMessage: 'This was captured {{distance}} from here.',
  },
  verification: {
    unconfirmed: UNCONFIRMED_LOCATION,
    mocked: 'Your phone is using a simulated location. Turn it off and retry.',
    approximate: 'Posting needs your precise location. Allow it in Settings.',
    denied: 'Posting needs your location. Allow it in Settings.',
    tooFar:
      'Posts are pinned where they were made. Go back to within {{distance}} of that spot to post this.',
    draftKept: 'Your draft is saved.',
  },
  problem: {
    photoTooLarge: 'This photo is over 12 MB. Retake it to post.',
    videoTooLong: 'This video is over 60 seconds. Record a shorter one.',
    videoTooLarge: 'This video is over 100 MB. Record a shorter one.',
    placeNameTooLong:
      'The place name is over 100 characters. Shorten it to post.',
  },
  caption: { label: 'Caption', placeholder: 'What’s here?' },
  placeName: {
    label: 'Place name',
    add: 'Add a place name',
    hint: 'A label for your pin. The pin itself stays where you stand.',
    useSuggestion: 'Use “{{name}}”',
  },
  visibility: {
    public: 'Anyone can see this post and its exact spot',
    followers: 'Followers can see this post and its exact spot',
    private: 'Only you can see this post and its spot',
  },
  zone: {
    title: 'Privacy zone: {{name}}',
    private: 'Posts made here start as Private.',
    shared: 'This post will show an exact spot inside it.',
    warningTitle: 'Share a spot in {{name}}?',
    public:
      'This is inside your privacy zone. Anyone will see exactly where you posted.',
    followers:
      'This is inside your privacy zone. Your followers will see exactly where you posted.',
    confirm: 'Share anyway',
  },
  destination: {
    title: 'Add to a Layer or event',
    layer: 'Layer',
    event: 'Event',
    inRange: 'Happening now · {{distance}} away',
    outOfRange: '{{distance}} away. Get within {{limit}} to post.',
    selectedLayer: 'This Layer',
    selectedEvent: 'This event',
    layers: 'Layers',
    events: 'Events',
    postWithout: {
      layer: 'Post without the Layer',
      event: 'Post without the event',
    },
  },
  submit: {
    post: 'Drop pin here',
    addMedia: {
      photo: 'Add a photo to post',
      voice: 'Add a voice note to post',
      video: 'Add a video to post',
    },
    finishRecording: 'Finish recording to post',
    shortenCaption: 'Shorten the caption',
    reverify: 'Confirm location and post',
    live: 'Go live',
    verifying: 'Confirming your location…',
    liveOffline: 'Going live needs a connection.',
    queuedOffline:
      'Saved. It posts by itself if you’re back online within 5 minutes.',
    hide: 'Finish in the background',
    writeFailed:
      'Your phone couldn’t save this draft. Free up some storage, or post it now.',
  },
  leave: {
    title: 'Keep this draft?',
    keep: 'Save draft',
    keepDescription: 'Find it under Drafts on your profile.',
    discardDescription: 'Delete what you captured and wrote.',
    saved: 'Draft saved',
  },
  status: {
    offline: 'Waiting for a connection',
    uploading: 'Uploading',
    percent: '{{percent}}%',
    publishing: 'Dropping your pin…',
    retrying: 'Couldn’t get through. Retrying…',
    expired: 'Confirm your location again',
    expiredMessage:
      'It couldn’t be sent within 5 minutes. You can post it from within {{distance}} of where you made it.',
  },
  drafts: {
    title: 'Drafts',
    emptyTitle: 'No drafts',
    emptyMessage:
      'Posts that you save, or that are waiting for a connection, stay here.',
    emptyAction: 'Create a post',
    offline: 'You’re offline. Your drafts are safe.',
    loadFailedTitle: 'We couldn’t open your drafts',
    loadFailedMessage: 'They’re still on this phone.',
    unreadable_one: '{{count}} draft can’t be opened',
    unreadable_other: '{{count}} drafts can’t be opened',
    unreadableMessage: 'Nothing was deleted. Updating the app may help.',
    noCaption: 'No caption',
    continue: 'Continue editing',
    retry: 'Retry',
    reverify: 'Confirm location',
    discardTitle: 'Discard this draft?',
    discardMessage: 'What you captured and wrote will be deleted.',
    discardSentMessage:
      'It may already be on the map. If it is, you can delete the post from your profile.',
    discarded: 'Draft discarded',
    uploadStopped: 'Upload stopped. Post it again when you’re done.',
    erased: 'A deleted account’s drafts were erased from this phone.',
    posted: 'Your post is on the map',
    view: 'View',
  },
  pill: {
    uploading_one: 'Uploading {{count}} post',
    uploading_other: 'Uploading {{count}} posts',
    waiting_one: '{{count}} post waiting to upload',
    waiting_other: '{{count}} posts waiting to upload',
    failed_one: '{{count}} draft needs you',
    failed_other: '{{count}} drafts need you',
  },
} as const;

export const createErrors = {
  media_unsupported: 'That file type isn’t supported. Capture it again.',
  media_corrupt: 'That file is damaged. Capture it again.',
  media_too_large:
    'That file is too large. Photos can be up to 12 MB and videos up to 100 MB.',
  media_too_long:
    'That recording is too long. Videos can be up to 60 seconds and voice notes up to 3 minutes.',
  storage_unavailable: 'We can’t take uploads right now. Please try again.',
  media_not_found: 'The upload has expired. Please try again.',
  fix_inaccurate: UNCONFIRMED_LOCATION,
  fix_stale: 'Your location is out of date. Confirm it again to post.',
  fix_invalid: UNCONFIRMED_LOCATION,
} as const satisfies ErrorMessages;
