import { observeDeviceState } from './deviceStore';

/** An unregistered blob URL: requesting it is a network error that never leaves the page. */
const UNREACHABLE_URL = `blob:${location.origin}/offline`;

let isOffline = false;
const interruptions = new Set<() => void>();

/** The preview's own origin (the app's code, map tiles, the fake camera) stands for the phone itself. */
function isRemote(url: string | URL): boolean {
  const { protocol, host } = new URL(url, location.href);
  return /^(http|ws)s?:$/.test(protocol) && host !== location.host;
}

function routeUrl(url: string | URL): string | URL {
  return isOffline && isRemote(url) ? UNREACHABLE_URL : url;
}

function interruptWhenOffline(
  target: EventTarget,
  endEventName: string,
  interrupt: () => void,
): void {
  interruptions.add(interrupt);
  target.addEventListener(endEventName, () => interruptions.delete(interrupt));
}

class InterruptibleRequest extends XMLHttpRequest {
  override open(method: string, url: string | URL): void {
    super.open(method, routeUrl(url));
    if (isRemote(url)) {
      interruptWhenOffline(this, 'loadend', () => {
        // The error comes first, so that the caller sees a failure and not a cancellation.
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      });
    }
  }
}

class InterruptibleSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    if (!isRemote(url)) {
      return;
    }
    interruptWhenOffline(this, 'close', () => this.close());
    if (isOffline) {
      this.close();
    }
  }
}

/** Makes requests, sockets and NetInfo follow the device's `isOffline` state. */
export function simulateNetwork(): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = (input, init) =>
    isOffline && isRemote(input instanceof Request ? input.url : input)
      ? browserFetch(UNREACHABLE_URL)
      : browserFetch(input, init);
  window.XMLHttpRequest = InterruptibleRequest;
  window.WebSocket = InterruptibleSocket;
  Object.defineProperty(navigator, 'onLine', { get: () => !isOffline });

  observeDeviceState(state => {
    if (state.isOffline === isOffline) {
      return;
    }
    isOffline = state.isOffline;
    if (isOffline) {
      [...interruptions].forEach(interrupt => interrupt());
    }
    window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
    // Where the Network Information API exists, NetInfo listens to it and not to the window.
    if (
      'connection' in navigator &&
      navigator.connection instanceof EventTarget
    ) {
      navigator.connection.dispatchEvent(new Event('change'));
    }
  });
}
