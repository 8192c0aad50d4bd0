import type {
  GoogleSignIn,
  KeepAwake,
  Links,
  Sharing,
  TokenStorage,
} from '../../src/platform/types/system';
import type { ActivityListener } from './DeviceActivity';
import { Listeners } from './Listeners';

type SharedLink = Parameters<Sharing['shareLink']>[0];
type Destination = Parameters<Links['openDirections']>[0];

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  readToken(): Promise<string | null> {
    return Promise.resolve(this.token);
  }

  writeToken(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}

export class FakeGoogleSignIn implements GoogleSignIn {
  /** Null makes the user cancel. */
  idToken: string | null = 'fake-google-id-token';

  requestIdToken(): Promise<string | null> {
    return Promise.resolve(this.idToken);
  }

  signOut(): Promise<void> {
    return Promise.resolve();
  }
}

export class FakeSharing implements Sharing {
  readonly sharedLinks: SharedLink[] = [];

  constructor(private readonly onActivity?: ActivityListener) {}

  shareLink(link: SharedLink): Promise<void> {
    this.sharedLinks.push(link);
    this.onActivity?.({ type: 'share', ...link });
    return Promise.resolve();
  }
}

export class FakeLinks implements Links {
  initialUrl: string | null = null;
  readonly openedUrls: string[] = [];
  readonly destinations: Destination[] = [];
  private readonly urlListeners = new Listeners<string>();

  constructor(private readonly onActivity?: ActivityListener) {}

  getInitialUrl(): Promise<string | null> {
    return Promise.resolve(this.initialUrl);
  }

  subscribeToUrls(onUrl: (url: string) => void): () => void {
    return this.urlListeners.subscribe(onUrl);
  }

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    this.onActivity?.({ type: 'url', url });
    return Promise.resolve();
  }

  openDirections(destination: Destination): Promise<void> {
    this.destinations.push(destination);
    this.onActivity?.({ type: 'directions', ...destination });
    return Promise.resolve();
  }

  /** Opens a deep link. An app that has not started yet gets it as its launch link. */
  emitUrl(url: string): void {
    this.initialUrl = url;
    this.urlListeners.emit(url);
  }
}

export class FakeKeepAwake implements KeepAwake {
  private readonly locks = new Set<symbol>();

  get isScreenKeptAwake(): boolean {
    return this.locks.size > 0;
  }

  keepScreenAwake(): () => void {
    const lock = Symbol('keep-awake lock');
    this.locks.add(lock);
    return () => {
      this.locks.delete(lock);
    };
  }
}
