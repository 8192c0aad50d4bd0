import type { LayerCreation } from '../../../src/layers/layers.schemas.js';
import type { TestHandle } from '../../test-logins.js';
import {
  getPostByCaption,
  listPostsByPhoto,
  SEEDED_POSTS,
  type SeededPost,
} from '../posts/seeded-posts.js';

export interface SeededLayer {
  owner: TestHandle;
  fields: Omit<LayerCreation, 'type' | 'boundary'>;
  /** The name of the place whose boundary makes the Layer regional. */
  placeName?: string;
  followers: TestHandle[];
  coModerators?: TestHandle[];
  invitees?: TestHandle[];
  /** Each is submitted by its author, and approved. */
  approvedPosts: SeededPost[];
  pendingPosts?: SeededPost[];
}

function listPostsBySpot(spotName: SeededPost['spot']): SeededPost[] {
  return SEEDED_POSTS.filter(
    ({ spot, visibility }) => spot === spotName && visibility === 'public',
  );
}

const wallPosts = listPostsByPhoto(
  'painted-stripes',
  'paint-brushes',
  'autumn-painting',
  'facade',
  'night-sky',
  'clock',
  'bird-sculpture',
);
const isWallPostApproved = ({ author, ageHours }: SeededPost) =>
  author === 'wallflower' || ageHours > 100;

export const SEEDED_LAYERS: SeededLayer[] = [
  {
    owner: 'highflyer',
    fields: {
      name: 'Golden hour',
      theme: 'Sunsets',
      rules:
        'The first or last hour of light, from wherever you stood.\nNo filters: the sky did the work.',
      approvalMode: 'auto',
    },
    followers: [
      'wallflower',
      'figtree',
      'earlybird',
      'fogline',
      'farafield',
      'newsdesk',
    ],
    approvedPosts: [
      'Worth every step',
      'Five minutes before sunrise',
      'Boats are in for the night',
      'The quiet alternative',
      'Dusk has lasted',
      'Last boat back',
      'Everyone in the city climbs',
    ].map(getPostByCaption),
  },
  {
    owner: 'earlybird',
    fields: {
      name: 'Buena Vista Park',
      theme: 'Nature',
      rules:
        'Anything seen or heard inside the park.\nStay on the paths, and never give away a nest.',
      approvalMode: 'auto',
    },
    placeName: 'Buena Vista Park',
    followers: ['tidewalker', 'highflyer', 'figtree', 'fogline', 'newsdesk'],
    approvedPosts: listPostsBySpot('buenaVista'),
  },
  {
    owner: 'wallflower',
    fields: {
      name: 'Walls of the Haight',
      theme: 'Street art',
      rules:
        'Murals, shutters and painted doors that anyone can see from the street.\nName the artist if you know them.\nNo adverts, and no faces of people at work.',
      approvalMode: 'manual',
    },
    followers: ['figtree', 'fogline', 'farafield', 'newsdesk'],
    coModerators: ['figtree'],
    approvedPosts: wallPosts.filter(isWallPostApproved),
    pendingPosts: [
      ...wallPosts.filter(post => !isWallPostApproved(post)),
      // A private post, which the moderators see as a redacted row.
      getPostByCaption('Interview here on Thursday'),
    ],
  },
  {
    owner: 'tidewalker',
    fields: {
      name: 'Slow walks',
      theme: 'Hikes',
      rules:
        'Places to reach on foot, with nowhere to be afterwards. Say how you got there.',
      approvalMode: 'manual',
    },
    followers: ['earlybird', 'fogline', 'farafield'],
    approvedPosts: listPostsByPhoto(
      'forest-path',
      'boardwalk',
      'rowing-boats',
      'mountain-trail',
      'foggy-pier',
    ),
    pendingPosts: [
      'Took a wrong staircase',
      'Warblers bathe',
      'The larches have turned',
    ].map(getPostByCaption),
  },
  {
    owner: 'figtree',
    fields: {
      name: 'In season',
      theme: 'Food',
      rules: 'What is ripe this week, and which stall or tree has it.',
      approvalMode: 'auto',
    },
    followers: ['tidewalker', 'farafield'],
    invitees: ['tidewalker'],
    approvedPosts: listPostsByPhoto('fig', 'cups'),
  },
  {
    owner: 'fogline',
    fields: {
      name: 'Small wild things',
      theme: 'Nature',
      rules:
        'Birds, bugs and weeds that share the city with us. Wild ones only.',
      approvalMode: 'auto',
    },
    followers: ['earlybird'],
    approvedPosts: listPostsByPhoto(
      'nuthatch',
      'dragonfly',
      'dandelions',
      'birdsong',
    ),
  },
];
