import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { MapPin, MapQuery } from '../../api/mapApi';
import { useOpenPost } from '../post/useOpenPost';
import { MAX_ZOOM } from './mapGeometry';
import { getPinCount } from './pinText';
import type { MapCameraControls } from './useMapCamera';

export interface Cluster {
  pin: MapPin;
  /** The view in which the pin was pressed, which its `clusterKey` refers to. */
  query: MapQuery;
}

/** A press opens a single pin, zooms to a cluster, or lists a cluster that zooming cannot separate. */
export function usePinPress(camera: MapCameraControls, query: MapQuery | null) {
  const navigation = useNavigation();
  const openPost = useOpenPost();
  const [cluster, setCluster] = useState<Cluster | null>(null);
  const [isClusterOpen, setIsClusterOpen] = useState(false);
  const canZoomIn = (camera.viewport?.zoom ?? 0) < MAX_ZOOM - 1;

  function openPin(pin: MapPin) {
    if (pin.type === 'event') {
      navigation.navigate('Event', { eventId: pin.eventId });
    } else {
      openPost({ id: pin.postId, isLive: pin.type === 'live' });
    }
  }

  function pressPin(pin: MapPin) {
    if (getPinCount(pin) === 1) {
      openPin(pin);
    } else if (pin.canSeparate && canZoomIn) {
      camera.showBounds(pin.bounds, MAX_ZOOM);
    } else if (query) {
      setCluster({ pin, query });
      setIsClusterOpen(true);
    }
  }

  const closeCluster = () => setIsClusterOpen(false);

  return {
    pressPin,
    closeCluster,
    clusterSheetProps: {
      cluster,
      isVisible: isClusterOpen,
      onClose: closeCluster,
    },
  };
}
