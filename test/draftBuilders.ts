import { DEFAULT_POSITION } from '../dev/fakes/FakeGeolocation';
import type { FakeFileSystem } from '../dev/fakes/FakeFileSystem';
import { createDraft } from '../src/drafts/draft';
import type { Draft } from '../src/drafts/draftSchema';
import { DraftStorage } from '../src/drafts/DraftStorage';
import { DraftStore } from '../src/drafts/DraftStore';
import type { DeviceFix } from '../src/platform/types/location';
import type { Coordinate } from '../src/utils/geoTypes';

export const DRAFT_OWNER_ID = 'draft-owner';
const METERS_PER_DEGREE = 111_319.5;

export function buildFix(overrides: Partial<DeviceFix> = {}): DeviceFix {
  return {
    ...DEFAULT_POSITION,
    accuracyM: 8,
    timestampMs: Date.now(),
    isMocked: false,
    ...overrides,
  };
}

/** The point `distanceM` north of the fake receiver's default position. */
export function getPositionNorth(distanceM: number): Coordinate {
  const { lat, lng } = DEFAULT_POSITION;
  return { lat: lat + distanceM / METERS_PER_DEGREE, lng };
}

/** Reads an account's drafts from storage, as a launch of the app does. */
export async function loadStore(
  fileSystem: FakeFileSystem,
  userId = DRAFT_OWNER_ID,
): Promise<DraftStore> {
  const store = new DraftStore(new DraftStorage(fileSystem, userId));
  await store.loadDrafts();
  return store;
}

/** Stores a photo draft that was captured at the default position, and resolves to its id. */
export async function addPhotoDraft(
  store: DraftStore,
  fileSystem: FakeFileSystem,
  fields: Partial<Draft> = {},
): Promise<string> {
  const draft = createDraft({ visibility: 'public' });
  store.addDraft(draft);
  const { fileName } = await store.attachMedia(
    draft.id,
    fileSystem.createTemporaryFile('jpg', 'image/jpeg'),
  );
  store.refineOrigin(draft.id, fileName, buildFix());
  await store.updateDraft(draft.id, fields);
  return draft.id;
}
