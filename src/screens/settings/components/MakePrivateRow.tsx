import { useTranslation } from 'react-i18next';

import { useMakePostsPrivate } from '../../../api/accountApi';
import { confirmAction } from '../../../components/common/confirmAction';
import { ListRow } from '../../../components/common/ListRow';
import { Spinner } from '../../../components/common/Spinner';
import { showErrorToast, showToast } from '../../../components/common/toast';

export function MakePrivateRow() {
  const { t } = useTranslation();
  const update = useMakePostsPrivate();

  async function confirmUpdate() {
    const isConfirmed = await confirmAction({
      title: t('settings.makePrivate.confirmTitle'),
      message: t('settings.makePrivate.confirmMessage'),
      confirmLabel: t('settings.makePrivate.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { updatedCount } = await update.mutateAsync();
      showToast(t('settings.makePrivate.done', { count: updatedCount }));
    }
  }

  return (
    <ListRow
      icon="lock-closed-outline"
      title={t('settings.makePrivate.title')}
      description={t('settings.makePrivate.description')}
      hasChevron={false}
      isDisabled={update.isPending}
      trailing={update.isPending && <Spinner />}
      onPress={() => void confirmUpdate().catch(showErrorToast)}
    />
  );
}
