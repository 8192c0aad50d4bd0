import type { MapContent } from '../../../../api/mapApi';
import { i18n } from '../../../../i18n';
import type { MapViewport } from '../../../../platform/types/map';
import { formatCount } from '../../../../utils/formatCount';
import { isInBounds } from '../../../../utils/geo';
import type { Coordinate } from '../../../../utils/geoTypes';
import { joinMetadata } from '../../../../utils/text';
import type { MapArea } from '../../hooks/useMapArea';
import { isWorldView } from '../../localArea';

export function getSheetTitle(
  viewport: MapViewport | null,
  { place, localCenter }: Pick<MapArea, 'place' | 'localCenter'>,
  position: Coordinate | null,
): string {
  const isInView = (coordinate: Coordinate) =>
    viewport === null || isInBounds(coordinate, viewport.bounds);

  if (viewport && isWorldView(viewport, localCenter)) {
    return i18n.t('map.sheet.topPosts');
  }
  if (place && isInView(place)) {
    return i18n.t('map.sheet.aroundPlace', { name: place.name });
  }
  return i18n.t(
    position && isInView(position)
      ? 'map.sheet.aroundYou'
      : 'map.sheet.inThisArea',
  );
}

/** "67 posts · 1 live · 2 events", without the counts that are 0. */
export function formatContentCounts(content: MapContent): string {
  const names = ['postCount', 'liveCount', 'eventCount'] as const;
  return joinMetadata(
    ...names
      .filter(name => content[name] > 0)
      .map(name =>
        i18n.t(`map.sheet.${name}`, {
          count: content[name],
          value: formatCount(content[name]),
        }),
      ),
  );
}
