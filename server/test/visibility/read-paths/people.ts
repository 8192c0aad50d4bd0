import {
  detectByCaption,
  detectByCount,
  PUBLIC_POST_STATES,
  type ReadPath,
} from './read-path.js';

export const PEOPLE_READ_PATHS: ReadPath[] = [
  {
    name: 'profile list',
    canRead: detectByCaption(({ post }) => `/users/${post.author.id}/posts`),
  },
  {
    name: 'profile count',
    canRead: detectByCount(({ post }) => `/users/${post.author.id}`),
  },
  { name: 'saved spots', canRead: detectByCaption(() => '/me/saved-spots') },
  { name: 'notifications', canRead: detectByCaption(() => '/notifications') },
  {
    name: 'picks',
    canRead: detectByCaption(() => '/picks'),
    states: PUBLIC_POST_STATES,
  },
];
