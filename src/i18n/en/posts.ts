import type { ErrorMessages } from '../ErrorMessages';

export const posts = {
  title: 'Post',
  save: 'Save spot',
  saved: 'Saved',
  edited: 'edited',
  viewPhoto: 'View photo full screen',
  showOnMap: 'Show on map',
  watchReplay: 'Watch with chat',
  watchLive: 'Watch live',
  verification: {
    title: 'Confirmed by GPS to within {{accuracy}}',
    message:
      'This was posted from the spot where its pin is. Nobody can move the pin, not even its author.',
  },
  underReview:
    'This post was reported, so only you can see it until an editor has looked at it.',
  menu: {
    title: 'Post options',
    edit: 'Edit post',
    delete: 'Delete post',
    directions: 'Directions',
    place: 'More from {{name}}',
    report: 'Report post',
  },
  deletion: {
    title: 'Delete this post?',
    message:
      'It leaves the map, its Layers and its event, and its media is erased. This can’t be undone.',
    done: 'Post deleted',
  },
  edit: {
    title: 'Edit post',
    caption: 'Caption',
    fixedTitle: 'The media and the pin stay as they are',
    fixedMessage: 'To change them, delete this post and make a new one.',
    done: 'Post updated',
  },
  player: {
    play: 'Play',
    pause: 'Pause',
    mute: 'Mute',
    unmute: 'Unmute',
    position: 'Playback position',
    positionText: '{{position}} of {{duration}}',
    time: '{{position}} / {{duration}}',
    failed: 'We couldn’t play this. Check your connection.',
    fileFailed: 'This recording is damaged and can’t be played.',
  },
} as const;

export const postsErrors = {
  post_deleted: 'This post has been deleted.',
} as const satisfies ErrorMessages;
