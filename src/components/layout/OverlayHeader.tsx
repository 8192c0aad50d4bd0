import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/tokens';
import { IconButton } from '../common/IconButton';

interface OverlayHeaderProps {
  /** `floating` over a map, `translucent` over a photo or video. Give `trailing` buttons the same. */
  variant: 'floating' | 'translucent';
  trailing?: ReactNode;
}

/** A back button over content that reaches under the status bar. Render it after that content. */
export function OverlayHeader({ variant, trailing }: OverlayHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: insets.top + spacing.sm }]}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        variant={variant}
        onPress={navigation.goBack}
      />
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
