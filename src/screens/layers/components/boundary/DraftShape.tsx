import { usePlatform } from '../../../../platform/PlatformContext';
import { useTheme } from '../../../../styles/theme';
import {
  findCrossings,
  MIN_VERTEX_COUNT,
  type BoundaryDraft,
} from '../../boundary';
import { CrossingMarker } from './CrossingMarker';
import { BOUNDARY_STROKE_WIDTH, RegionShape } from './RegionShape';

/** Draws a draft in any state: a line until it encloses an area, and in red with its crossings marked. */
export function DraftShape({ draft }: { draft: BoundaryDraft }) {
  const { MapPolygon, MapPolyline } = usePlatform();
  const { colors } = useTheme();
  if (draft.type === 'region') {
    return <RegionShape boundary={draft.boundary} />;
  }

  const { vertices } = draft;
  const crossings = findCrossings(draft);
  const stroke = {
    strokeColor: crossings.length > 0 ? colors.danger : colors.accent,
    strokeWidth: BOUNDARY_STROKE_WIDTH,
  };
  if (vertices.length < MIN_VERTEX_COUNT) {
    return (
      vertices.length > 1 && <MapPolyline {...stroke} coordinates={vertices} />
    );
  }
  return (
    <>
      <MapPolygon
        {...stroke}
        outerRing={vertices}
        fillColor={colors.boundaryArea}
      />
      {crossings.map((crossing, index) => (
        <CrossingMarker key={index} coordinate={crossing} />
      ))}
    </>
  );
}
