import { useEffect, useState, type ReactNode } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useMapBounds, useMapContent, type MapFilters } from '../../api/mapApi';
import { useIsScreenActive } from '../../navigation/useIsScreenActive';
import type { MapCamera, MapPadding } from '../../platform/types/map';
import { createThemedStyles } from '../../styles/theme';
import type { BoundingBox } from '../../utils/geoTypes';
import { QueryState } from '../common/QueryState';
import { ClusterSheet } from './ClusterSheet';
import { buildViewportQuery, fitCamera } from './mapGeometry';
import { MapPins } from './MapPins';
import { MapStatus } from './MapStatus';
import { ThemedMap } from './ThemedMap';
import { useMapCamera } from './useMapCamera';
import { usePinPress } from './usePinPress';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

interface PostsMapProps {
  /** Such as `{ authorId }`, `{ placeId }`, `{ layerIds: id }`, `{ eventId }` or `{ saved: true }`. */
  filters: MapFilters;
  /** What the camera frames at first. Defaults to the box around the matching posts. */
  bounds?: BoundingBox | null;
  /** Replaces the map when no post matches and there are no `bounds`. */
  emptyState?: ReactNode;
  /** The area that the screen's own controls cover. */
  padding?: MapPadding;
  /** Must give the map its size. */
  style?: StyleProp<ViewStyle>;
  /** Shapes and markers beneath the pins, such as a boundary. */
  children?: ReactNode;
}

/** An interactive map of the posts that match `filters`, clustered by the server. */
export function PostsMap({
  bounds,
  emptyState,
  padding = NO_PADDING,
  style,
  ...mapProps
}: PostsMapProps) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({
    width: windowSize.width,
    height: windowSize.width,
  });
  const boundsQuery = useMapBounds(mapProps.filters, !bounds);

  function renderMap(framedBounds: BoundingBox) {
    const camera = fitCamera(framedBounds, {
      width: size.width - padding.left - padding.right,
      height: size.height - padding.top - padding.bottom,
    });
    return <ClusteredMap {...mapProps} padding={padding} camera={camera} />;
  }

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen beneath another one can be laid out with no size.
        if (layout.width > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {bounds ? (
        renderMap(bounds)
      ) : (
        <QueryState query={boundsQuery}>
          {postBounds => (postBounds ? renderMap(postBounds) : emptyState)}
        </QueryState>
      )}
    </View>
  );
}

interface ClusteredMapProps extends Pick<
  PostsMapProps,
  'filters' | 'children'
> {
  padding: MapPadding;
  /** The map moves to it whenever it changes. */
  camera: MapCamera;
}

function ClusteredMap({
  filters,
  padding,
  camera: framingCamera,
  children,
}: ClusteredMapProps) {
  const styles = useStyles();
  const camera = useMapCamera();
  const { mapRef, viewport, setViewport } = camera;
  const query = viewport && { ...buildViewportQuery(viewport), ...filters };
  const contentQuery = useMapContent(query, useIsScreenActive());
  const { pressPin, clusterSheetProps } = usePinPress(camera, query);

  const isReady = viewport !== null;
  const { lat, lng } = framingCamera.center;
  const { zoom } = framingCamera;
  useEffect(() => {
    if (isReady) {
      mapRef.current?.moveCamera(
        { center: { lat, lng }, zoom },
        { animated: false },
      );
    }
  }, [mapRef, isReady, lat, lng, zoom]);

  return (
    <>
      <ThemedMap
        ref={mapRef}
        initialCamera={framingCamera}
        padding={padding}
        onViewportChange={setViewport}
      >
        {children}
        <MapPins pins={contentQuery.data?.pins ?? []} onPress={pressPin} />
      </ThemedMap>
      <View style={[styles.status, { top: padding.top }]}>
        <MapStatus query={contentQuery} />
      </View>
      <ClusterSheet {...clusterSheetProps} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surface },
  status: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
