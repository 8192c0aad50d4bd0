import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';

export function Spinner({ color = 'textMuted' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors[color]}
    />
  );
}
