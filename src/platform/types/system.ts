import type { ComponentType, ReactElement } from 'react';

/** The operator's own web pages. Null when the build does not set one. */
export type OperatorUrls = Record<
  'support' | 'terms' | 'privacy',
  string | null
>;

export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  /** False in release builds, which refuse a fix that the OS marks as mocked. */
  allowsMockedFixes: boolean;
  operatorUrls: OperatorUrls;
}

export interface DeviceInfo {
  appVersion: string;
  buildNumber: string;
  usesMetricSystem: boolean;
  uses24HourClock: boolean;
  /** An IANA time zone name. */
  timeZone: string;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface GoogleSignIn {
  /** Resolves to a Google ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface Sharing {
  shareLink(link: { title: string; url: string }): Promise<void>;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  /** Reports links that open the running app. Returns the unsubscribe function. */
  subscribeToUrls(onUrl: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Hands the destination to the device's maps app. */
  openDirections(destination: {
    lat: number;
    lng: number;
    name: string;
  }): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}

export interface SkeletonProps {
  baseColor: string;
  /** A hex, rgb or rgba value; colour names are rejected. */
  highlightColor: string;
  /** Plain `View` elements with explicit sizes; each leaf is drawn as a placeholder. */
  children: ReactElement;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The instant that the picker starts at. */
  value: Date;
  /** The IANA time zone in which the user reads and enters the value. */
  timeZone: string;
  minimumDate?: Date;
  colorScheme: 'light' | 'dark';
  /** Accessible name of the control. */
  label: string;
  onChange: (value: Date) => void;
}

export interface SystemComponents {
  Skeleton: ComponentType<SkeletonProps>;
  /** A compact control that shows `value` and opens the system picker when pressed. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
