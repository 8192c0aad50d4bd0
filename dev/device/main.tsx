import '../fonts.css';
import './device.css';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { createBrowserDevice } from './createBrowserDevice';
import { fetchPreviewConfig } from './previewClient';
import { simulateAppearance } from './simulateAppearance';
import { simulateClipping } from './simulateClipping';
import { simulateNetwork } from './simulateNetwork';
import { simulateTextScale } from './simulateTextScale';
import { simulateTouchSlop } from './simulateTouchSlop';

// Phones have their fonts before the first layout, and measurements depend on that.
const fontLoads = [...document.fonts].map(font => font.load());
const { apiUrl } = await fetchPreviewConfig();
await Promise.all(fontLoads);

simulateAppearance();
simulateClipping();
simulateNetwork();
simulateTextScale();
simulateTouchSlop();
const { platform, controls } = createBrowserDevice(apiUrl);

// socket.io-client reads the WebSocket global when it loads, so the app loads after the simulation.
const { default: App } = await import('../../App');
AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  initialProps: { platform },
  rootTag: document.getElementById('root'),
});
window.device = controls;
