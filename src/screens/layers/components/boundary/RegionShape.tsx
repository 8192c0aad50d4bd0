import { memo } from 'react';

import { usePlatform } from '../../../../platform/PlatformContext';
import { useTheme } from '../../../../styles/theme';
import { convertToCoordinate, type Boundary } from '../../boundary';

export const BOUNDARY_STROKE_WIDTH = 2.5;

/** Draws every part of a boundary, with its holes. */
export const RegionShape = memo(function RegionShapeContent({
  boundary,
}: {
  boundary: Boundary;
}) {
  const { MapPolygon } = usePlatform();
  const { colors } = useTheme();
  return boundary.coordinates.map(([outerRing = [], ...holes], index) => (
    <MapPolygon
      key={index}
      outerRing={outerRing.map(convertToCoordinate)}
      holes={holes.map(hole => hole.map(convertToCoordinate))}
      fillColor={colors.boundaryArea}
      strokeColor={colors.accent}
      strokeWidth={BOUNDARY_STROKE_WIDTH}
    />
  ));
});
