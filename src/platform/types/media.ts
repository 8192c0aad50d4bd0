import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocalFile } from './files';

export interface CapturedVideo extends LocalFile {
  durationSec: number | null;
}

/** Each method resolves to a temporary file that the caller owns, or to null when the user cancels. */
export interface MediaPicker {
  capturePhoto(): Promise<LocalFile | null>;
  captureVideo(options: {
    maxDurationSec: number;
  }): Promise<CapturedVideo | null>;
  /** Opens the photo library. Post media never comes from it; avatars do. */
  pickLibraryPhoto(): Promise<LocalFile | null>;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** Input level in decibels relative to full scale: 0 is the loudest. */
  levelDb: number;
}

export interface AudioRecorder {
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  /** Resolves to a file that the caller owns. */
  stopRecording(): Promise<LocalFile>;
}

export interface MediaPlayerHandle {
  seekTo(positionSec: number): void;
}

export interface MediaPlayerProps {
  ref?: Ref<MediaPlayerHandle>;
  uri: string;
  format: 'audio' | 'video' | 'hls';
  isPaused: boolean;
  isMuted?: boolean;
  resizeMode?: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
  onLoad?: (details: { durationSec: number }) => void;
  onFirstFrame?: () => void;
  onProgress?: (positionSec: number) => void;
  onBufferingChange?: (isBuffering: boolean) => void;
  onEnd?: () => void;
  onError?: (error: Error) => void;
}

export interface LiveCameraHandle {
  /** Records one H.264 MP4 file, which the caller owns. One recording runs at a time. */
  recordSegment(durationMs: number): Promise<LocalFile>;
}

export interface LiveCameraProps {
  ref?: Ref<LiveCameraHandle>;
  /** Change it only between recordings. */
  facing: 'back' | 'front';
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called whenever the camera becomes able to record, also after `facing` changes. */
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface MediaComponents {
  MediaPlayer: ComponentType<MediaPlayerProps>;
  LiveCamera: ComponentType<LiveCameraProps>;
}
