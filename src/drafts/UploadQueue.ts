import { createStore } from 'zustand';

import type { Post, Schemas } from '../api/types';
import type { LocalFile } from '../platform/types/files';
import { buildPostFields } from './draft';
import type { DraftStore } from './DraftStore';
import {
  getFailureChanges,
  getNextStep,
  getRetryDelayMs,
  type UploadStep,
} from './uploadTransitions';

/** A connection that died silently would otherwise hold an upload until its 15-minute timeout. */
export const STALL_TIMEOUT_MS = 90_000;

export interface PublishingClient {
  uploadMedia(
    file: LocalFile,
    options: { signal: AbortSignal; onProgress: (progress: number) => void },
  ): Promise<{ id: string }>;
  createPost(body: Schemas['PostCreation'], signal: AbortSignal): Promise<Post>;
}

/** What the queue is doing for a queued draft. */
export interface Transfer {
  phase: 'offline' | 'uploading' | 'publishing' | 'retrying';
  /** The fraction of the media that has been sent. */
  progress: number;
}

/** A request in flight, or a timer. Each queued draft has at most one. */
interface Task {
  isRequest: boolean;
  cancel: () => void;
}

/**
 * Sends every draft whose status is `queued`. It has no access to the receiver, so it cannot give a
 * draft a new fix. Drafts go concurrently: a fix would expire while it waited behind a long video.
 */
export class UploadQueue {
  readonly transfers = createStore<Record<string, Transfer>>(() => ({}));
  private readonly tasks = new Map<string, Task>();
  private readonly failureCounts = new Map<string, number>();
  private isOnline = false;
  /** Null while the queue is stopped. */
  private onPosted: ((post: Post) => void) | null = null;

  constructor(
    private readonly store: DraftStore,
    private readonly client: PublishingClient,
  ) {}

  /** Returns the function that stops the queue and aborts its requests. */
  start(onPosted: (post: Post) => void): () => void {
    this.onPosted = onPosted;
    const unsubscribe = this.store.state.subscribe(() => this.scheduleTasks());
    this.scheduleTasks();
    return () => {
      unsubscribe();
      this.onPosted = null;
      [...this.tasks.keys()].forEach(id => this.cancelTask(id));
    };
  }

  /** Going offline aborts nothing: the reachability probe also fails on a link that an upload saturates. */
  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.retryNow();
  }

  /** Ends every backoff. */
  retryNow(): void {
    for (const [id, task] of this.tasks) {
      if (!task.isRequest) {
        this.cancelTask(id);
      }
    }
    this.failureCounts.clear();
    this.scheduleTasks();
  }

  private scheduleTasks(): void {
    if (!this.onPosted) {
      return;
    }
    for (const id of Object.keys(this.store.state.getState().draftsById)) {
      if (this.store.getDraft(id).status !== 'queued') {
        this.cancelTask(id);
        this.failureCounts.delete(id);
      } else if (!this.tasks.has(id)) {
        this.startNextStep(id);
      }
    }
  }

  private startNextStep(id: string): void {
    const step = getNextStep(this.store.getDraft(id));
    if (step.type === 'expire') {
      void this.store.updateDraft(id, { status: 'expired', fix: null });
    } else if (this.isOnline) {
      void this.sendRequest(id, step);
    } else {
      this.setTransfer(id, 'offline');
      if (step.type === 'upload') {
        this.startTimer(id, step.validityMs);
      }
    }
  }

  private async sendRequest(
    id: string,
    step: Exclude<UploadStep, { type: 'expire' }>,
  ): Promise<void> {
    const controller = new AbortController();
    const task = { isRequest: true, cancel: () => controller.abort() };
    const isCurrent = () => this.tasks.get(id) === task;
    this.tasks.set(id, task);
    try {
      if (step.type === 'upload') {
        const mediaId = await this.uploadMedia(id, step, controller);
        if (isCurrent()) {
          this.tasks.delete(id);
          await this.store.updateDraft(id, { mediaId });
        }
      } else {
        const post = await this.publishPost(id, step, controller.signal);
        if (isCurrent()) {
          this.tasks.delete(id);
          this.onPosted?.(post);
          await this.store.updateDraft(id, { status: 'posted' });
        }
      }
    } catch (error) {
      if (isCurrent()) {
        this.handleFailure(id, error);
      }
    }
  }

  private async uploadMedia(
    id: string,
    { media }: Extract<UploadStep, { type: 'upload' }>,
    controller: AbortController,
  ): Promise<string> {
    let stallTimer: ReturnType<typeof setTimeout> | undefined;
    const onProgress = (progress: number) => {
      clearTimeout(stallTimer);
      if (!controller.signal.aborted) {
        stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
        this.setTransfer(id, 'uploading', progress);
      }
    };
    controller.signal.addEventListener('abort', () => clearTimeout(stallTimer));
    onProgress(0);
    try {
      const file = this.store.getMediaFile(id, media);
      const options = { signal: controller.signal, onProgress };
      return (await this.client.uploadMedia(file, options)).id;
    } finally {
      // Axios throttles progress events, so one can arrive after the response.
      controller.abort();
    }
  }

  private async publishPost(
    id: string,
    { mediaId, fix }: Extract<UploadStep, { type: 'publish' }>,
    signal: AbortSignal,
  ): Promise<Post> {
    this.setTransfer(id, 'publishing', 1);
    // On disk before the request leaves, so that a restart repeats it instead of allowing edits.
    await this.store.updateDraft(id, { mayBePosted: true });
    const fields = buildPostFields(this.store.getDraft(id), fix);
    return this.client.createPost({ ...fields, mediaId }, signal);
  }

  private handleFailure(id: string, error: unknown): void {
    const failureCount = (this.failureCounts.get(id) ?? 0) + 1;
    this.failureCounts.set(id, failureCount);
    this.setTransfer(id, this.isOnline ? 'retrying' : 'offline');
    // The store's subscription cancels this timer if the changes take the draft out of the queue.
    this.startTimer(id, getRetryDelayMs(failureCount, error));
    void this.store.updateDraft(id, getFailureChanges(error));
  }

  private startTimer(id: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.tasks.delete(id);
      this.scheduleTasks();
    }, delayMs);
    this.tasks.set(id, { isRequest: false, cancel: () => clearTimeout(timer) });
  }

  private cancelTask(id: string): void {
    this.tasks.get(id)?.cancel();
    this.tasks.delete(id);
  }

  private setTransfer(id: string, phase: Transfer['phase'], progress = 0) {
    this.transfers.setState({ [id]: { phase, progress } });
  }
}
