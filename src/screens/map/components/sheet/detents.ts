import { MIN_TALL_WINDOW_HEIGHT } from '../../../../styles/tokens';

const DETENTS = ['collapsed', 'cards', 'list'] as const;

export type Detent = (typeof DETENTS)[number];
export type DetentHeights = Record<Detent, number>;

/** At the default text size. Used until the first layout. */
export const ESTIMATED_HEIGHTS = { header: 52, cards: 152 };

/** Without pins the cards stay open, since they hold the loading, error and offline states. */
export function getDefaultDetent(
  windowHeight: number,
  hasPins: boolean,
): Detent {
  return hasPins && windowHeight < MIN_TALL_WINDOW_HEIGHT
    ? 'collapsed'
    : 'cards';
}

/** How far ahead a release is projected, so that a flick reaches the next detent. */
const PROJECTION_DURATION_SEC = 0.2;

/** The detent at which a sheet of `height` settles. A positive `velocityY` points down. */
export function findDetent(
  heights: DetentHeights,
  height: number,
  velocityY: number,
): Detent {
  'worklet';
  const projectedHeight = height - velocityY * PROJECTION_DURATION_SEC;
  return DETENTS.reduce((nearest, detent) =>
    Math.abs(heights[detent] - projectedHeight) <
    Math.abs(heights[nearest] - projectedHeight)
      ? detent
      : nearest,
  );
}
