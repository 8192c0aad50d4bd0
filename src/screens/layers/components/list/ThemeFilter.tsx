import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayers, type LayerFilters } from '../../../../api/layersApi';
import { Chip } from '../../../../components/common/Chip';
import { Sheet } from '../../../../components/common/Sheet';
import { spacing } from '../../../../styles/tokens';
import { getSuggestedThemes, removeDuplicateThemes } from '../../themes';

interface ThemeFilterProps {
  /** The list being filtered, whose own themes are offered first. */
  filters: LayerFilters;
  theme: string | undefined;
  onChange: (theme: string | undefined) => void;
}

export function ThemeFilter({ filters, theme, onChange }: ThemeFilterProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: layers = [] } = useLayers(filters);
  const themes = removeDuplicateThemes([
    ...layers.map(layer => layer.theme),
    ...getSuggestedThemes(),
  ]);

  function selectTheme(option: string | undefined) {
    setIsSheetVisible(false);
    onChange(option);
  }

  return (
    <>
      <Chip
        role="button"
        icon="pricetag-outline"
        label={theme ?? t('layers.theme.label')}
        isSelected={theme !== undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('layers.theme.filterTitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <View style={styles.options}>
          {[undefined, ...themes].map(option => (
            <Chip
              key={option ?? ''}
              role="radio"
              label={option ?? t('layers.theme.all')}
              isSelected={option === theme}
              onPress={() => selectTheme(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
