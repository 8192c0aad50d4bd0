/** react-native-web derives `AppState` from the document's visibility. */
export function setIsInBackground(isInBackground: boolean): void {
  Object.defineProperty(document, 'visibilityState', {
    value: isInBackground ? 'hidden' : 'visible',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}
