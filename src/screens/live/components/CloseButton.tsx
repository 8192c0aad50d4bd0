import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="close"
      label={t('common.close')}
      variant="translucent"
      onPress={() => navigation.goBack()}
    />
  );
}
