import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { countGraphemes } from '../../utils/text';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  /** Shows a counter, and an error past the limit. The text is never cut, so the form must check it too. */
  maxGraphemes?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  maxGraphemes,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length =
    maxGraphemes === undefined ? 0 : countGraphemes(inputProps.value);
  const excessCount = length - (maxGraphemes ?? 0);
  const errorMessage =
    excessCount > 0 ? t('common.tooLong', { count: excessCount }) : error;

  return (
    <FieldFrame isFocused={isFocused} style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="label">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          inputProps.multiline ? styles.multilineBox : styles.singleLineBox,
          isFocused && styles.focusedBox,
          Boolean(errorMessage) && styles.invalidBox,
        ]}
      >
        {icon && <Icon name={icon} />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          placeholder={isLabelHidden ? label : undefined}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={
            inputProps.multiline
              ? styles.multilineInput
              : styles.singleLineInput
          }
          {...inputProps}
        />
        {maxGraphemes !== undefined && (
          <AppText
            variant="metadata"
            color={excessCount > 0 ? 'dangerText' : 'textMuted'}
            align="right"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            aria-label={t('common.characterCountLabel', {
              length,
              maxLength: maxGraphemes,
            })}
          >
            {t('common.characterCount', { length, maxLength: maxGraphemes })}
          </AppText>
        )}
        {trailing}
      </View>
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        Boolean(hint) && <AppText variant="metadata">{hint}</AppText>
      )}
    </FieldFrame>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createThemedStyles(({ colors, radius, sizes, spacing }) => ({
  field: { gap: spacing.sm },
  box: {
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  singleLineBox: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  multilineBox: { paddingVertical: spacing.md, gap: spacing.xs },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.dangerText },
  singleLineInput: { flex: 1, minHeight: sizes.field - 2 * BORDER_WIDTH },
  multilineInput: { minHeight: 48, maxHeight: 180, textAlignVertical: 'top' },
}));
