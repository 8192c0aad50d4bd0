import type { Coordinate } from '../common/common.schemas.js';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere. */
const ANGLE = String.raw`([-−+]?)(${NUMBER})(?: ?[°º](?: ?(${NUMBER})['′’])?(?: ?(${NUMBER})["″”])?)?(?: ?([NSEW]))?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^\(?${ANGLE}(?: ?[,;] ?| )${ANGLE}\)?$`,
  'i',
);

type Captures = (string | undefined)[];

/** Returns NaN for a hemisphere of the other axis. */
function toDegrees(
  [sign, degrees, minutes = '0', seconds = '0', hemisphere = '']: Captures,
  hemispheres: 'NS' | 'EW',
): number {
  if (!hemispheres.includes(hemisphere.toUpperCase())) {
    return NaN;
  }
  const magnitude =
    Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[-−SW]/i.test(`${sign ?? ''}${hemisphere}`) ? -magnitude : magnitude;
}

/** Reads a latitude and a longitude as map apps copy them: `48.8584, 2.2945` or `48°51'30"N 2°17'40"E`. */
export function parseCoordinate(text: string): Coordinate | undefined {
  const captures = COORDINATE_PATTERN.exec(text);
  if (!captures) {
    return undefined;
  }
  const lat = toDegrees(captures.slice(1, 6), 'NS');
  const lng = toDegrees(captures.slice(6), 'EW');
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}
