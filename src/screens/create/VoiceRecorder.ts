import { createStore } from 'zustand';

import { LIMITS } from '../../config/limits';
import type { Capture } from '../../drafts/DraftStore';
import type {
  AudioRecorder,
  RecordingProgress,
} from '../../platform/types/media';

/** Quieter input counts as silence. */
const SILENCE_DB = -55;
export const METER_LEVEL_COUNT = 40;

interface VoiceRecorderListeners {
  onRecorded: (capture: Capture) => Promise<void>;
  onError: (error: unknown) => void;
}

const IDLE_STATE = {
  isRecording: false,
  elapsedSec: 0,
  /** The latest input levels, from 0 to 100, oldest first. */
  recentLevels: [] as number[],
};

function convertToLevel(levelDb: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB)));
}

/** Records one voice note at a time. However a recording ends, it goes to `onRecorded`. */
export class VoiceRecorder {
  readonly state = createStore(() => IDLE_STATE);
  private levels: number[] = [];
  private starting: Promise<void> | null = null;
  private stopping: Promise<void> | null = null;

  constructor(
    private readonly audioRecorder: AudioRecorder,
    private readonly listeners: VoiceRecorderListeners,
  ) {}

  startRecording(): void {
    if (this.starting) {
      return;
    }
    this.levels = [];
    this.state.setState({ ...IDLE_STATE, isRecording: true });
    this.starting = this.audioRecorder.startRecording(progress =>
      this.handleProgress(progress),
    );
    this.starting.catch(() => this.stopRecording());
  }

  /** Resolves once the recording, if there is one, has been handed over. */
  stopRecording(): Promise<void> {
    if (!this.starting) {
      return Promise.resolve();
    }
    this.stopping ??= this.finishRecording(this.starting);
    return this.stopping;
  }

  private async finishRecording(starting: Promise<void>): Promise<void> {
    try {
      await starting;
      await this.listeners.onRecorded({
        ...(await this.audioRecorder.stopRecording()),
        durationSec: this.state.getState().elapsedSec,
        waveform: this.levels,
      });
    } catch (error) {
      this.listeners.onError(error);
    }
    this.starting = null;
    this.stopping = null;
    this.state.setState(IDLE_STATE);
  }

  private handleProgress({ elapsedMs, levelDb }: RecordingProgress): void {
    const elapsedSec = elapsedMs / 1000;
    this.levels.push(convertToLevel(levelDb));
    this.state.setState({
      elapsedSec,
      recentLevels: this.levels.slice(-METER_LEVEL_COUNT),
    });
    if (elapsedSec >= LIMITS.maxVoiceDurationSec) {
      void this.stopRecording();
    }
  }
}
