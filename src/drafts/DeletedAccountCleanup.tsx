import { useEffect } from 'react';

import { isAccountDeleted } from '../api/accountApi';
import { showToast } from '../components/common/toast';
import { useIsOnline } from '../hooks/useIsOnline';
import { i18n } from '../i18n';
import { usePlatform } from '../platform/PlatformContext';
import type { FileSystem } from '../platform/types/files';
import { logError } from '../utils/logError';
import { DraftStorage, listDraftOwnerIds } from './DraftStorage';

/** A 401 proves nothing, since an expired session gets one too. A failed request is repeated by the next run. */
async function eraseDeletedAccountDrafts(
  fileSystem: FileSystem,
): Promise<void> {
  for (const userId of await listDraftOwnerIds()) {
    if (await isAccountDeleted(userId).catch(() => false)) {
      await new DraftStorage(fileSystem, userId).eraseAll();
      showToast(i18n.t('create.drafts.erased'), { tone: 'info' });
    }
  }
}

/** Covers a lost response to `DELETE /me`, and a deletion on another phone. It runs at mount and on reconnection. */
export function DeletedAccountCleanup() {
  const { fileSystem } = usePlatform();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      eraseDeletedAccountDrafts(fileSystem).catch(logError);
    }
  }, [fileSystem, isOnline]);

  return null;
}
