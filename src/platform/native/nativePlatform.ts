import type { PlatformServices } from '../PlatformServices';
import { readAppConfig } from './appConfig';
import { audioRecorder } from './audioRecorder';
import { DateTimePicker } from './DateTimePicker';
import { deviceInfo } from './deviceInfo';
import { fileSystem } from './fileSystem';
import { createGeolocation } from './geolocation';
import { googleSignIn } from './googleSignIn';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { LiveCamera } from './LiveCamera';
import { MapMarker } from './map/MapMarker';
import { MapCircle, MapPolygon, MapPolyline } from './map/MapShapes';
import { MapView } from './map/MapView';
import { mediaPicker } from './mediaPicker';
import { MediaPlayer } from './MediaPlayer';
import { permissions } from './permissions';
import { createPushService } from './pushService';
import { sharing } from './sharing';
import { Skeleton } from './Skeleton';
import { tokenStorage } from './tokenStorage';

export const nativePlatform = {
  audioRecorder,
  config: readAppConfig(__DEV__),
  deviceInfo,
  fileSystem,
  geolocation: createGeolocation(),
  googleSignIn,
  keepAwake,
  links,
  mediaPicker,
  permissions,
  pushService: createPushService(),
  sharing,
  tokenStorage,
  DateTimePicker,
  LiveCamera,
  MapCircle,
  MapMarker,
  MapPolygon,
  MapPolyline,
  MapView,
  MediaPlayer,
  Skeleton,
} satisfies PlatformServices;
