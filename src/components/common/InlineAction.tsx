import { StyleSheet } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { sizes } from '../../styles/tokens';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

interface InlineActionProps extends ButtonAction {
  color: ColorName;
  maxFontSizeMultiplier?: number;
}

/** The underlined action at the end of a banner or toast. */
export function InlineAction({
  label,
  onPress,
  color,
  maxFontSizeMultiplier,
}: InlineActionProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <AppText
        variant="label"
        color={color}
        align="right"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
  },
  label: { textDecorationLine: 'underline' },
});
