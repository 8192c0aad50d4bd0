import { version } from '../../package.json';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import { EXAMPLE_OPERATOR_URLS } from '../fakes/operatorUrls';
import { FakeKeepAwake, FakeLinks, FakeSharing } from '../fakes/systemFakes';
import { BrowserMapMarker } from '../map/BrowserMapMarker';
import {
  BrowserMapCircle,
  BrowserMapPolygon,
  BrowserMapPolyline,
} from '../map/browserMapShapes';
import { BrowserMapView } from '../map/BrowserMapView';
import { BrowserCapture } from './BrowserCapture';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserFileSystem } from './BrowserFileSystem';
import { createBrowserLiveCamera } from './BrowserLiveCamera';
import { BrowserMediaPlayer } from './BrowserMediaPlayer';
import { BrowserSkeleton } from './BrowserSkeleton';
import type { DeviceControls } from './DeviceControls';
import {
  createGeolocation,
  createGoogleSignIn,
  createPermissions,
  createPushService,
  recordActivity,
  tokenStorage,
} from './deviceServices';
import { updateDeviceState, useDeviceStore } from './deviceStore';
import { setIsInBackground } from './simulateAppState';
import { simulateBackButton } from './simulateBackButton';

/** Creates the services that the app receives, and the controls that act on them from outside. */
export function createBrowserDevice(apiUrl: string) {
  const fileSystem = new BrowserFileSystem();
  const capture = new BrowserCapture(fileSystem);
  const pushService = createPushService();
  const links = new FakeLinks(recordActivity);
  links.initialUrl = new URLSearchParams(location.search).get('link');

  const platform: PlatformServices = {
    DateTimePicker: BrowserDateTimePicker,
    LiveCamera: createBrowserLiveCamera(fileSystem),
    MapCircle: BrowserMapCircle,
    MapMarker: BrowserMapMarker,
    MapPolygon: BrowserMapPolygon,
    MapPolyline: BrowserMapPolyline,
    MapView: BrowserMapView,
    MediaPlayer: BrowserMediaPlayer,
    Skeleton: BrowserSkeleton,
    audioRecorder: capture,
    config: {
      apiUrl,
      allowsMockedFixes: false,
      operatorUrls: EXAMPLE_OPERATOR_URLS,
    },
    deviceInfo: {
      appVersion: version,
      buildNumber: '1',
      usesMetricSystem: true,
      uses24HourClock: false,
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    fileSystem,
    geolocation: createGeolocation(),
    googleSignIn: createGoogleSignIn(apiUrl),
    keepAwake: new FakeKeepAwake(),
    links,
    mediaPicker: capture,
    permissions: createPermissions(),
    pushService,
    sharing: new FakeSharing(recordActivity),
    tokenStorage,
  };

  const controls: DeviceControls = {
    getState: () => useDeviceStore.getState(),
    updateState: updateDeviceState,
    setNextCapture(nextCapture) {
      capture.nextCapture = nextCapture;
    },
    setIsInBackground,
    pressBackButton: simulateBackButton(),
    openLink: url => links.emitUrl(url),
    pressNotification: url => pushService.pressNotification(url),
    listFilePaths: () => fileSystem.listFilePaths(),
  };

  return { platform, controls };
}
