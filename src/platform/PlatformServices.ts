import type { FileSystem } from './types/files';
import type { Geolocation } from './types/location';
import type { MapComponents } from './types/map';
import type {
  AudioRecorder,
  MediaComponents,
  MediaPicker,
} from './types/media';
import type { Permissions } from './types/permissions';
import type { PushService } from './types/push';
import type {
  AppConfig,
  DeviceInfo,
  GoogleSignIn,
  KeepAwake,
  Links,
  Sharing,
  SystemComponents,
  TokenStorage,
} from './types/system';

/** Everything that needs a native module. The entry point passes an implementation to `<App>`. */
export interface PlatformServices
  extends MapComponents, MediaComponents, SystemComponents {
  audioRecorder: AudioRecorder;
  config: AppConfig;
  deviceInfo: DeviceInfo;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  googleSignIn: GoogleSignIn;
  keepAwake: KeepAwake;
  links: Links;
  mediaPicker: MediaPicker;
  permissions: Permissions;
  pushService: PushService;
  sharing: Sharing;
  tokenStorage: TokenStorage;
}
