import { useTranslation } from 'react-i18next';

import { useExportAccount } from '../../../api/accountApi';
import { ListRow } from '../../../components/common/ListRow';
import { Spinner } from '../../../components/common/Spinner';
import { showErrorToast, showToast } from '../../../components/common/toast';

export function ExportRow() {
  const { t } = useTranslation();
  const { mutate: exportAccount, isPending } = useExportAccount();
  return (
    <ListRow
      icon="download-outline"
      title={t('settings.export.title')}
      description={t('settings.export.description')}
      hasChevron={false}
      isDisabled={isPending}
      trailing={isPending && <Spinner />}
      onPress={() =>
        exportAccount(undefined, {
          onSuccess: () => showToast(t('settings.export.started')),
          onError: showErrorToast,
        })
      }
    />
  );
}
