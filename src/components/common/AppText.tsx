import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import type { TextVariant } from '../../styles/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textMuted` for metadata and to `text` otherwise. */
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = variant === 'metadata' ? 'textMuted' : 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
