import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { LiveCameraProps } from '../../src/platform/types/media';
import { useCameraReadiness } from '../fakes/FakeLiveCamera';
import type { BrowserFileSystem } from './BrowserFileSystem';
import { useDeviceStore } from './deviceStore';
import { fetchVideo } from './previewClient';

const FRONT_CAMERA_PHOTO_NAME = 'dogs-at-window.jpg';
/** A multiple of the period of the rendered pan, so that the picture does not jump. */
const POSITION_PERIOD_SEC = 60;

export function createBrowserLiveCamera(fileSystem: BrowserFileSystem) {
  return function BrowserLiveCamera(props: LiveCameraProps) {
    const backPhotoName = useDeviceStore(state => state.photoName);
    const photoName =
      props.facing === 'back' ? backPhotoName : FRONT_CAMERA_PHOTO_NAME;
    const positionSecRef = useRef(0);

    useCameraReadiness(props);
    useImperativeHandle(props.ref, () => ({
      async recordSegment(durationMs) {
        const startSec = positionSecRef.current;
        const durationSec = durationMs / 1000;
        positionSecRef.current = (startSec + durationSec) % POSITION_PERIOD_SEC;
        const [segment] = await Promise.all([
          fetchVideo(photoName, { startSec, durationSec }),
          new Promise(resolve => setTimeout(resolve, durationMs)),
        ]);
        return fileSystem.createTemporaryFile(segment, 'mp4');
      },
    }));

    return (
      <View style={props.style} testID={`live-camera-${props.facing}`}>
        <img
          className="live-camera"
          src={`/preview/photos/${photoName}`}
          alt=""
        />
      </View>
    );
  };
}
