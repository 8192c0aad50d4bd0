import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../../components/common/Chip';
import { ChipRow } from '../../../../components/common/ChipRow';
import { TextField } from '../../../../components/common/TextField';
import { LIMITS } from '../../../../config/limits';
import { spacing } from '../../../../styles/tokens';
import { getSuggestedThemes, isSameTheme } from '../../themes';

interface ThemeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (theme: string) => void;
}

export function ThemeField({ value, error, onChange }: ThemeFieldProps) {
  const { t } = useTranslation();
  return (
    <View>
      <TextField
        icon="pricetag-outline"
        label={t('layers.theme.label')}
        placeholder={t('layers.form.themePlaceholder')}
        value={value}
        onChangeText={onChange}
        maxGraphemes={LIMITS.maxLayerThemeLength}
        error={error}
      />
      <ChipRow style={styles.suggestions}>
        {getSuggestedThemes().map(theme => (
          <Chip
            key={theme}
            role="radio"
            label={theme}
            isSelected={isSameTheme(theme, value)}
            onPress={() => onChange(theme)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.screen, marginBottom: -spacing.sm },
});
