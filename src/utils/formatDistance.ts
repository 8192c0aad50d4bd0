import { convertDistance } from 'geolib';

import { i18n } from '../i18n';

const SMALL_UNIT_LIMIT = 1000;

function roundSmallUnit(value: number): number {
  return value < 100 ? Math.round(value) : Math.round(value / 10) * 10;
}

function formatLargeUnit(value: number): string {
  const rounded = value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
  return rounded.toLocaleString(i18n.language);
}

/** "8 m", "420 m", "1.2 km", or "26 ft", "0.3 mi". */
export function formatDistance(
  distanceM: number,
  usesMetricSystem: boolean,
): string {
  const smallValue = roundSmallUnit(
    convertDistance(distanceM, usesMetricSystem ? 'm' : 'ft'),
  );
  if (smallValue < SMALL_UNIT_LIMIT) {
    return i18n.t(
      usesMetricSystem ? 'common.units.meters' : 'common.units.feet',
      {
        value: smallValue,
      },
    );
  }
  return i18n.t(
    usesMetricSystem ? 'common.units.kilometers' : 'common.units.miles',
    {
      value: formatLargeUnit(
        convertDistance(distanceM, usesMetricSystem ? 'km' : 'mi'),
      ),
    },
  );
}
