import { useTranslation } from 'react-i18next';

import { useSession } from '../../../auth/SessionContext';
import { useCurrentUser } from '../../../auth/useCurrentUser';
import { confirmAction } from '../../../components/common/confirmAction';
import { ListRow } from '../../../components/common/ListRow';
import { useDraftCount } from '../../../drafts/useDrafts';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { handle, email } = useCurrentUser();
  const draftCount = useDraftCount();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('settings.signOut.confirmTitle', { handle }),
      message: t('settings.signOut.message', { count: draftCount, email }),
      confirmLabel: t('settings.signOut.title'),
    });
    if (isConfirmed) {
      signOut();
    }
  }

  return (
    <ListRow
      icon="log-out-outline"
      title={t('settings.signOut.title')}
      hasChevron={false}
      onPress={() => void confirmSignOut()}
    />
  );
}
