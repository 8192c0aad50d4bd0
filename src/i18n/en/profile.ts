import type { ErrorMessages } from '../ErrorMessages';

export const profile = {
  title: 'Profile',
  counts: {
    posts: 'Posts',
    followers: 'Followers',
    following: 'Following',
    unknown: '–',
  },
  followsYou: 'Follows you',
  drafts: 'Drafts',
  share: 'Share profile',
  report: 'Report @{{handle}}',
  tabs: { posts: 'Posts', map: 'Map', saved: 'Saved' },
  mapFilter: { label: 'Show on the map', posts: 'My posts', saved: 'Saved' },
  empty: {
    ownTitle: 'No posts yet',
    ownMessage: 'Pin a photo, voice note or video right where you stand.',
    create: 'Drop your first pin',
    otherTitle: 'No posts to show',
    otherMessage: 'When @{{handle}} shares a post with you, it appears here.',
    savedTitle: 'No saved spots yet',
    savedMessage: 'Tap Save spot on a post to keep it here. Only you see them.',
    explore: 'Explore the map',
  },
  access: {
    blocked: {
      title: 'You blocked @{{handle}}',
      message: 'You don’t see each other’s posts, streams or messages.',
    },
    unavailable: {
      title: 'This profile isn’t available',
      message: 'You can’t see its posts or follow it.',
    },
  },
  connections: {
    search: 'Find people and places',
    followers: {
      tab: 'Followers',
      title: 'No followers yet',
      ownMessage: 'Share your profile so that friends can find you.',
      otherMessage: 'People who follow this account appear here.',
    },
    following: {
      tab: 'Following',
      title: 'Not following anyone yet',
      ownMessage:
        'Follow people to see their posts under Following on the map.',
      otherMessage: 'People whom this account follows appear here.',
    },
    places: {
      tab: 'Places',
      title: 'No places followed yet',
      message:
        'Follow a park, a neighbourhood or a city to keep up with what’s posted there.',
    },
  },
  removeFollower: {
    action: 'Remove @{{handle}} as a follower',
    title: 'Remove @{{handle}}?',
    message:
      'They’ll stop seeing your followers-only posts right away. They won’t be told.',
    done: '@{{handle}} no longer follows you',
  },
  requests: {
    title: 'Follow requests',
    description: 'Accept or decline new followers',
    waiting_one: '{{count}} person is waiting',
    waiting_other: '{{count}} people are waiting',
    intro: 'People you accept see your followers-only posts and their spots.',
    prompt: '@{{handle}} wants to follow you',
    accept: 'Accept',
    acceptUser: 'Accept @{{handle}}',
    declineUser: 'Decline @{{handle}}',
    accepted: '@{{handle}} now follows you',
    declined: 'Request declined',
    emptyTitle: 'No requests',
    emptyMessage: 'When someone asks to follow you, you’ll decide here.',
  },
  edit: {
    title: 'Edit profile',
    displayName: 'Name',
    bio: 'Bio',
    bioPlaceholder: 'What do you like to find?',
    handleWarning: 'Links to your old handle will stop working.',
    done: 'Profile updated',
  },
  avatar: {
    title: 'Profile photo',
    add: 'Add a photo',
    change: 'Change photo',
    capture: 'Take a photo',
    pick: 'Choose from library',
    remove: 'Remove photo',
    updated: 'Photo updated',
    removed: 'Photo removed',
  },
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
