import { findDetent, getDefaultDetent } from './detents';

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

test.each([
  { windowHeight: 568, hasPins: true, expected: 'collapsed' },
  { windowHeight: 568, hasPins: false, expected: 'cards' },
  { windowHeight: 667, hasPins: true, expected: 'cards' },
])(
  'at a height of $windowHeight with hasPins $hasPins, the sheet starts at $expected',
  ({ windowHeight, hasPins, expected }) => {
    expect(getDefaultDetent(windowHeight, hasPins)).toBe(expected);
  },
);
