import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from '../../styles/theme';

/** A bare input in the app's type and colours. Forms use `TextField`, which frames it. */
export function AppTextInput({
  style,
  onChangeText,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      cursorColor={colors.action}
      selectionColor={colors.accent}
      placeholderTextColor={colors.textMuted}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      // Pasted text can contain NUL, which is invisible and which the server refuses.
      onChangeText={text => onChangeText?.(text.replaceAll('\0', ''))}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // A line height would shift the text of a single-line input on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
