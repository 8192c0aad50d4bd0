export interface PushMessage {
  /** A second message with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The deep link that a press opens. */
  url: string;
}

/** Displays local notifications. No remote push service is involved. */
export interface PushService {
  /** Resolves to true when notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Prepares this installation for display and resolves to its stable token. */
  registerToken(): Promise<string>;
  show(message: PushMessage): Promise<void>;
  /** Removes every shown message from the system's notification list. */
  dismissShown(): Promise<void>;
  /** Rejects unless `showAt` is in the future. */
  schedule(message: PushMessage, showAt: Date): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelScheduled(id: string): Promise<void>;
  /** Reports each press, and once the press that launched the app. Returns the unsubscribe function. */
  subscribeToPresses(onPress: (url: string) => void): () => void;
}
