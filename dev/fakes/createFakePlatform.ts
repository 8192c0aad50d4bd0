import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { AppConfig, DeviceInfo } from '../../src/platform/types/system';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeGeolocation } from './FakeGeolocation';
import { createFakeLiveCamera, FakeSegmentRecorder } from './FakeLiveCamera';
import { createFakeMapComponents, FakeMap } from './FakeMap';
import { FakeMediaPicker } from './FakeMediaPicker';
import { createFakeMediaPlayer, FakePlayer } from './FakeMediaPlayer';
import { FakePermissions } from './FakePermissions';
import { FakePushService } from './FakePushService';
import { FakeDateTimePicker, FakeSkeleton } from './fakeSystemComponents';
import { EXAMPLE_OPERATOR_URLS } from './operatorUrls';
import {
  FakeGoogleSignIn,
  FakeKeepAwake,
  FakeLinks,
  FakeSharing,
  FakeTokenStorage,
} from './systemFakes';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** In-memory services for component tests, plus the `map`, `player` and `segmentRecorder` controls. */
export function createFakePlatform() {
  const fileSystem = new FakeFileSystem();
  const map = new FakeMap();
  const player = new FakePlayer();
  const segmentRecorder = new FakeSegmentRecorder(fileSystem);
  const config: AppConfig = {
    apiUrl: 'http://api.hereabouts.test',
    allowsMockedFixes: false,
    operatorUrls: { ...EXAMPLE_OPERATOR_URLS },
  };
  const deviceInfo: DeviceInfo = {
    appVersion: '1.0.0',
    buildNumber: '1',
    usesMetricSystem: true,
    uses24HourClock: false,
    timeZone: 'America/Los_Angeles',
  };

  const services = {
    ...createFakeMapComponents(map),
    DateTimePicker: FakeDateTimePicker,
    LiveCamera: createFakeLiveCamera(segmentRecorder),
    MediaPlayer: createFakeMediaPlayer(player),
    Skeleton: FakeSkeleton,
    audioRecorder: new FakeAudioRecorder(fileSystem),
    config,
    deviceInfo,
    fileSystem,
    geolocation: new FakeGeolocation(),
    googleSignIn: new FakeGoogleSignIn(),
    keepAwake: new FakeKeepAwake(),
    links: new FakeLinks(),
    mediaPicker: new FakeMediaPicker(fileSystem),
    permissions: new FakePermissions(),
    pushService: new FakePushService(),
    sharing: new FakeSharing(),
    tokenStorage: new FakeTokenStorage(),
  } satisfies PlatformServices;

  return { ...services, map, player, segmentRecorder };
}
