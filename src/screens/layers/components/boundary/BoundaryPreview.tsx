import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { fitCamera } from '../../../../components/map/mapGeometry';
import { MiniMap } from '../../../../components/map/MiniMap';
import { getDraftBounds, type BoundaryDraft } from '../../boundary';
import { DraftShape } from './DraftShape';

const HEIGHT = 168;
/** `fitCamera` leaves room for pins. This map has none, so it frames a taller view than it has. */
const FRAMED_HEIGHT = HEIGHT + 100;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

interface BoundaryPreviewProps {
  draft: BoundaryDraft;
  label: string;
  onPress: () => void;
}

/** Renders nothing for an empty outline. */
export function BoundaryPreview({ draft, ...mapProps }: BoundaryPreviewProps) {
  const { width } = useWindowDimensions();
  const bounds = useMemo(() => getDraftBounds(draft), [draft]);
  return (
    bounds && (
      <MiniMap
        {...mapProps}
        {...fitCamera(bounds, { width, height: FRAMED_HEIGHT })}
        padding={NO_PADDING}
        style={styles.map}
      >
        <DraftShape draft={draft} />
      </MiniMap>
    )
  );
}

const styles = StyleSheet.create({ map: { height: HEIGHT } });
