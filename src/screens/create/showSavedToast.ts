import { showToast } from '../../components/common/toast';
import type { DraftStore } from '../../drafts/DraftStore';
import { i18n } from '../../i18n';

/** Shows `message` only if the draft has reached the disk. */
export function showSavedToast(store: DraftStore, message: string): void {
  if (store.state.getState().hasWriteFailed) {
    showToast(i18n.t('create.submit.writeFailed'), { tone: 'error' });
  } else {
    showToast(message);
  }
}
