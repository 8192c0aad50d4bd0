import { Appearance } from 'react-native';

/**
 * Makes every change of colour scheme reach the app. Chromium drops a media query's `change` event
 * when `matches` is read first, and react-native-web reads and listens to the same query.
 */
export function simulateAppearance(): void {
  const query = window.matchMedia('(prefers-color-scheme: dark)');
  Appearance.getColorScheme = () => (query.matches ? 'dark' : 'light');
}
