import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MapPin } from '../../../api/mapApi';
import { usePost } from '../../../api/postsApi';
import { getAvailableData } from '../../../components/common/QueryState';
import { DiscMarker } from '../../../components/map/DiscMarker';
import { removeOverlappingPins } from '../../../components/map/mapGeometry';
import { getCoverId, MapPins } from '../../../components/map/MapPins';
import { PostMarker } from '../../../components/map/PostMarker';
import { ThemedMap } from '../../../components/map/ThemedMap';
import { UserLocationMarker } from '../../../components/map/UserLocationMarker';
import { getPostKindText } from '../../../components/post/postText';
import { useOpenPost } from '../../../components/post/useOpenPost';
import { LIMITS } from '../../../config/limits';
import { usePlatform } from '../../../platform/PlatformContext';
import type { MapPadding } from '../../../platform/types/map';
import { useTheme } from '../../../styles/theme';
import type { PlaceTarget } from '../hooks/useMapArea';
import type { MapScreenState } from '../hooks/useMapScreen';
import { REGION_ZOOM } from '../localArea';

interface MapCanvasProps {
  state: MapScreenState;
  padding: MapPadding;
}

export function MapCanvas({ state, padding }: MapCanvasProps) {
  const { MapCircle } = usePlatform();
  const { colors } = useTheme();
  const { area, selection } = state;
  const { mapRef, viewport, setViewport } = state.camera;
  const { pins } = state.view;
  const zoom = viewport?.zoom ?? Infinity;
  // A selected post can lie inside a cluster that another post fronts.
  const isSelectionClustered =
    selection?.type === 'post' &&
    !pins.some(pin => getCoverId(pin) === selection.id);

  return (
    <ThemedMap
      ref={mapRef}
      initialCamera={state.navigation.initialCamera}
      padding={padding}
      onViewportChange={setViewport}
      onPress={state.pressMap}
    >
      {area.localCenter && zoom < REGION_ZOOM + 2 && (
        <MapCircle
          center={area.localCenter}
          radiusM={LIMITS.localRadiusM}
          fillColor="transparent"
          strokeColor={colors.accent}
          strokeWidth={2}
        />
      )}
      <UserLocationMarker />
      {area.place && viewport && (
        <PlaceMarker place={area.place} pins={pins} zoom={zoom} />
      )}
      <MapPins
        pins={pins}
        selectedId={selection?.id}
        onPress={state.pinPress.pressPin}
        onLongPress={state.selectPin}
      />
      {isSelectionClustered && <SelectedPostMarker postId={selection.id} />}
    </ThemedMap>
  );
}

interface PlaceMarkerProps {
  place: PlaceTarget;
  pins: MapPin[];
  zoom: number;
}

/** Gives way to any pin that it would overlap. */
function PlaceMarker({ place, pins, zoom }: PlaceMarkerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { placeId, name, lat, lng } = place;
  if (!removeOverlappingPins([...pins, place], zoom).includes(place)) {
    return null;
  }
  return (
    <DiscMarker
      id="searchedPlace"
      variant="place"
      lat={lat}
      lng={lng}
      label={t('map.pin.place', { name })}
      onPress={
        placeId ? () => navigation.navigate('Place', { placeId }) : undefined
      }
    />
  );
}

function SelectedPostMarker({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const openPost = useOpenPost();
  const post = getAvailableData(usePost(postId));
  if (!post) {
    return null;
  }
  return (
    <PostMarker
      isSelected
      id={post.id}
      lat={post.lat}
      lng={post.lng}
      label={t('map.pin.post', { kind: getPostKindText(post) })}
      kind={post.kind}
      thumbUrl={post.thumbUrl}
      isPick={post.editorPick}
      isLive={post.isLive}
      onPress={() => openPost(post)}
    />
  );
}
