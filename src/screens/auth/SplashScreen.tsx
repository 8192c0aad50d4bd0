import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { createThemedStyles } from '../../styles/theme';

/** Continues the native launch screen while the session is restored. */
export function SplashScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <Icon name="location" size={96} color="action" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
