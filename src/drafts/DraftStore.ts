import { createStore } from 'zustand';

import type { Visibility } from '../api/types';
import type { Origin } from '../location/fixRules';
import type { LocalFile } from '../platform/types/files';
import { createTaskQueue } from '../utils/createTaskQueue';
import { logError } from '../utils/logError';
import {
  findRefusingDestination,
  hasUnsentContent,
  isFinished,
  type DestinationType,
} from './draft';
import type { Destination, Draft, DraftMedia } from './draftSchema';
import type { DraftStorage } from './DraftStorage';

export interface DraftsState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  draftsById: Record<string, Draft>;
  unreadableCount: number;
  lastVisibility: Visibility;
  /** True while the latest write has failed, as it does when the phone's storage is full. */
  hasWriteFailed: boolean;
  /** The draft that Create is showing. */
  openDraftId: string | null;
}

export type Capture = LocalFile &
  Partial<Pick<DraftMedia, 'durationSec' | 'waveform'>>;

/** What no longer holds once a draft's media is replaced or removed. */
const UNSUBMITTED_FIELDS = {
  status: 'editing',
  fix: null,
  mediaId: null,
  refusalCode: null,
} as const;

/** One account's drafts in memory. Every change applies at once, and reaches the disk in order. */
export class DraftStore {
  readonly state = createStore<DraftsState>(() => ({
    loadStatus: 'loading',
    draftsById: {},
    unreadableCount: 0,
    lastVisibility: 'public',
    hasWriteFailed: false,
    openDraftId: null,
  }));
  private readonly runInOrder = createTaskQueue();

  constructor(private readonly storage: DraftStorage) {}

  loadDrafts(): Promise<void> {
    return this.runInOrder(async () => {
      const stored = await this.storage.readDrafts();
      // After a failed load, a draft in memory can own a file that no entry names.
      if (this.listDrafts().length === 0) {
        await this.storage.deleteOrphanedFiles(stored).catch(logError);
      }
      this.state.setState(({ draftsById, lastVisibility }) => ({
        loadStatus: 'loaded',
        draftsById: {
          ...Object.fromEntries(stored.drafts.map(draft => [draft.id, draft])),
          ...draftsById,
        },
        unreadableCount: stored.unreadableIds.length,
        lastVisibility: stored.lastVisibility ?? lastVisibility,
      }));
    }).catch((error: unknown) => {
      logError(error);
      this.state.setState({ loadStatus: 'failed', lastVisibility: 'private' });
    });
  }

  getDraft(id: string): Draft {
    return selectDraft(this.state.getState(), id);
  }

  listDrafts(): Draft[] {
    return selectDrafts(this.state.getState());
  }

  getMediaFile(id: string, media: DraftMedia): LocalFile {
    return this.storage.getMediaFile(id, media);
  }

  /** The draft reaches the disk with its first content. */
  addDraft(draft: Draft): void {
    this.state.setState(({ draftsById }) => ({
      draftsById: { ...draftsById, [draft.id]: draft },
    }));
  }

  /** Resolves when the change is on disk or has failed to get there. A finished draft ignores changes. */
  updateDraft(id: string, changes: Partial<Draft>): Promise<void> {
    const draft = this.getDraft(id);
    if (isFinished(draft)) {
      return Promise.resolve();
    }
    this.addDraft({ ...draft, ...changes });
    return this.runWrite(() => this.persistDraft(id));
  }

  /** Moves the captured file into the draft. The previous media is deleted only after the new entry is written. */
  attachMedia(id: string, capture: Capture): Promise<DraftMedia> {
    return this.runInOrder(async () => {
      const media: DraftMedia = {
        ...(await this.storage.importMediaFile(id, capture)),
        durationSec: capture.durationSec ?? null,
        waveform: capture.waveform ?? null,
        origin: null,
      };
      void this.replaceMedia(id, { media, suggestedPlaceName: null });
      return media;
    });
  }

  /** Changes the kind, which deletes the media of the previous kind. */
  changeKind(id: string, kind: Draft['kind']): Promise<void> {
    return this.replaceMedia(id, { kind, media: null });
  }

  /** Keeps the more accurate origin, unless the media named `fileName` has since been replaced. */
  refineOrigin(id: string, fileName: string, origin: Origin): void {
    const { media } = this.getDraft(id);
    const { lat, lng, accuracyM } = origin;
    if (
      media?.fileName === fileName &&
      accuracyM < (media.origin?.accuracyM ?? Infinity)
    ) {
      void this.updateDraft(id, {
        media: { ...media, origin: { lat, lng, accuracyM } },
      });
    }
  }

  /** Also lifts a refusal by the Layer or event that it replaces. */
  setDestination(
    id: string,
    type: DestinationType,
    destination: Destination | null,
  ): Promise<void> {
    const isRefusalLifted =
      findRefusingDestination(this.getDraft(id).refusalCode) === type;
    return this.updateDraft(id, {
      [type]: destination,
      ...(isRefusalLifted && { status: 'editing', refusalCode: null }),
    });
  }

  discardDraft(id: string): Promise<void> {
    return this.updateDraft(id, { status: 'discarded' });
  }

  rememberVisibility(visibility: Visibility): Promise<void> {
    this.state.setState({ lastVisibility: visibility });
    return this.runWrite(() => this.storage.writeLastVisibility(visibility));
  }

  /** For account deletion. Unreadable entries go too. */
  eraseDrafts(): Promise<void> {
    this.listDrafts().forEach(({ id }) => void this.discardDraft(id));
    return this.runInOrder(() => this.storage.eraseAll());
  }

  private replaceMedia(id: string, changes: Partial<Draft>): Promise<void> {
    void this.updateDraft(id, { ...UNSUBMITTED_FIELDS, ...changes });
    return this.runWrite(async () => {
      await this.storage.deleteReplacedFiles(await this.persistDraft(id));
    });
  }

  /** Writes the draft as it is now, and returns what it wrote. */
  private async persistDraft(id: string): Promise<Draft> {
    const draft = this.getDraft(id);
    await (hasUnsentContent(draft)
      ? this.storage.writeDraft(draft)
      : this.storage.deleteDraft(id));
    return draft;
  }

  /** A failure leaves the draft usable in memory, so that it can still be posted. */
  private runWrite(write: () => Promise<unknown>): Promise<void> {
    return this.runInOrder(write).then(
      () => this.state.setState({ hasWriteFailed: false }),
      (error: unknown) => {
        logError(error);
        this.state.setState({ hasWriteFailed: true });
      },
    );
  }
}

export function selectDraft({ draftsById }: DraftsState, id: string): Draft {
  const draft = draftsById[id];
  if (!draft) {
    throw new Error(`No draft has the id ${id}`);
  }
  return draft;
}

/** The drafts to list, newest first. */
export function selectDrafts({ draftsById }: DraftsState): Draft[] {
  return Object.values(draftsById)
    .filter(hasUnsentContent)
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}
