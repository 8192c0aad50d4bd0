import { findDetent } from './detents';

const heights = { collapsed: 50, cards: 200, list: 600 };

test.each([
  { height: 230, velocityY: 0, expected: 'cards' },
  { height: 100, velocityY: 0, expected: 'collapsed' },
  { height: 450, velocityY: 0, expected: 'list' },
  { height: 260, velocityY: -1200, expected: 'list' },
  { height: 180, velocityY: 600, expected: 'collapsed' },
])(
  'a release at $height with a velocity of $velocityY settles at $expected',
  ({ height, velocityY, expected }) => {
    expect(findDetent(heights, height, velocityY)).toBe(expected);
  },
);
