import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface HeaderProps {
  title?: string;
  /** `close` suits a screen that slid up from the bottom. */
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  trailing,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? navigation.goBack}
        />
      </View>
      {Boolean(title) && (
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.side, styles.trailing]}>
        {/* Both sides grow from the same width, which centres the title. */}
        <View style={styles.actions}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  side: { flexDirection: 'row', flexGrow: 1 },
  trailing: { justifyContent: 'flex-end' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: sizes.touchTarget,
  },
  title: { flexShrink: 1, marginHorizontal: spacing.sm },
});
