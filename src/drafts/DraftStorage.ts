import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';

import type { Visibility } from '../api/types';
import type { FileSystem, LocalFile } from '../platform/types/files';
import {
  parseEntry,
  parseVisibility,
  serializeEntry,
  type Draft,
  type DraftMedia,
} from './draftSchema';

const KEY_PREFIX = 'drafts/';

interface StoredDrafts {
  drafts: Draft[];
  /** Entries that this version cannot read. They and their files are left as they are. */
  unreadableIds: string[];
  lastVisibility: Visibility | null;
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** The ids of the users who have a draft on this phone. */
export async function listDraftOwnerIds(): Promise<string[]> {
  const keys = await listKeys(KEY_PREFIX);
  const userIds = keys.map(key =>
    key.slice(KEY_PREFIX.length, key.lastIndexOf('/')),
  );
  return [...new Set(userIds)];
}

/** One account's drafts on disk: an AsyncStorage entry and a media directory for each. */
export class DraftStorage {
  private readonly keyPrefix: string;
  private readonly visibilityKey: string;
  private readonly directory: string;

  constructor(
    private readonly fileSystem: FileSystem,
    userId: string,
  ) {
    this.keyPrefix = `${KEY_PREFIX}${userId}/`;
    this.visibilityKey = `lastVisibility/${userId}`;
    this.directory = `${fileSystem.documentDirectory}/drafts/${userId}`;
  }

  async readDrafts(): Promise<StoredDrafts> {
    const visibilityText = await AsyncStorage.getItem(this.visibilityKey);
    const stored: StoredDrafts = {
      drafts: [],
      unreadableIds: [],
      lastVisibility: visibilityText ? parseVisibility(visibilityText) : null,
    };
    for (const key of await listKeys(this.keyPrefix)) {
      const id = key.slice(this.keyPrefix.length);
      const draft = parseEntry((await AsyncStorage.getItem(key)) ?? '');
      if (draft?.id === id) {
        stored.drafts.push(draft);
      } else {
        stored.unreadableIds.push(id);
      }
    }
    return stored;
  }

  writeDraft(draft: Draft): Promise<void> {
    return AsyncStorage.setItem(
      this.keyPrefix + draft.id,
      serializeEntry(draft),
    );
  }

  writeLastVisibility(visibility: Visibility): Promise<void> {
    return AsyncStorage.setItem(this.visibilityKey, visibility);
  }

  /** The entry goes first, so that a crash leaves an orphaned file and never a draft without its media. */
  async deleteDraft(id: string): Promise<void> {
    await AsyncStorage.removeItem(this.keyPrefix + id);
    await this.fileSystem.deletePath(`${this.directory}/${id}`);
  }

  getMediaFile(id: string, { fileName, mimeType }: DraftMedia): LocalFile {
    return { path: `${this.directory}/${id}/${fileName}`, mimeType };
  }

  /** Each capture gets a new name, so that it neither overwrites the previous one nor hits an image cache. */
  async importMediaFile(id: string, { path, mimeType }: LocalFile) {
    const extension = /\.\w+$/.exec(path)?.[0] ?? '';
    const fileName = createUuid() + extension;
    const sizeBytes = (await this.fileSystem.getFileSize(path)) ?? 0;
    await this.fileSystem.moveFile(path, `${this.directory}/${id}/${fileName}`);
    return { fileName, mimeType, sizeBytes };
  }

  /** Deletes the files in the draft's directory other than its current media. */
  async deleteReplacedFiles({ id, media }: Draft): Promise<void> {
    const draftDirectory = `${this.directory}/${id}`;
    for (const name of await this.fileSystem.listDirectory(draftDirectory)) {
      if (name !== media?.fileName) {
        await this.fileSystem.deletePath(`${draftDirectory}/${name}`);
      }
    }
  }

  async deleteOrphanedFiles(stored: StoredDrafts): Promise<void> {
    for (const id of await this.fileSystem.listDirectory(this.directory)) {
      const draft = stored.drafts.find(candidate => candidate.id === id);
      if (draft) {
        await this.deleteReplacedFiles(draft);
      } else if (!stored.unreadableIds.includes(id)) {
        await this.fileSystem.deletePath(`${this.directory}/${id}`);
      }
    }
  }

  /** The files go first, so that a crash leaves the entries by which `listDraftOwnerIds` finds the account. */
  async eraseAll(): Promise<void> {
    await this.fileSystem.deletePath(this.directory);
    await AsyncStorage.removeMany([
      ...(await listKeys(this.keyPrefix)),
      this.visibilityKey,
    ]);
  }
}
