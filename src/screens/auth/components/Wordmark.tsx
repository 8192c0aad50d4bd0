import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Icon name="location" size={22} color="action" />
      <AppText variant="subtitle" color="action">
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
