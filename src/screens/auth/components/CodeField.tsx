import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { AppTextInput } from '../../../components/common/AppTextInput';
import { FieldError } from '../../../components/common/FieldError';
import { FieldFrame } from '../../../components/common/FieldFrame';
import { LIMITS } from '../../../config/limits';
import { createThemedStyles } from '../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../styles/tokens';

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChange: (code: string) => void;
}

/** Keeps the digits of typed or pasted text. The input has no `maxLength`, which would cut a code with spaces. */
function extractCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, LIMITS.emailCodeLength);
}

/** One cell a digit, beneath a single invisible input that takes typing, paste and autofill. */
export function CodeField({ code, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame isFocused={isFocused} style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: LIMITS.emailCodeLength }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                isFocused && index === code.length && styles.activeCell,
                error !== null && styles.invalidCell,
              ]}
            >
              <AppText
                variant="title"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {code.charAt(index)}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={text => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error !== null && <FieldError message={error} />}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  field: { gap: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  activeCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.dangerText },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.surface },
}));
