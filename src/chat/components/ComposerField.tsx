import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { AppTextInput } from '../../components/common/AppTextInput';
import { createThemedStyles } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';

export const COMPOSER_HEIGHT = 46;
/** Five lines at the default text size. It leaves room for the messages above a keyboard. */
const MAX_HEIGHT = 130;
const TEXT_INSET = 11.5;

interface ComposerFieldProps {
  value: string;
  isOverlay: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Grows with its text up to a few lines. On a video, the return key sends. */
export function ComposerField({
  value,
  isOverlay,
  onChangeText,
  onSubmit,
}: ComposerFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // On a video the field is narrow, and a larger placeholder would wrap.
  const scaleProps = isOverlay && {
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
  };
  return (
    <View style={[styles.field, isOverlay && styles.overlayField]}>
      <AppText
        {...scaleProps}
        aria-hidden
        style={[styles.text, styles.heightGuide]}
      >
        {`${value} `}
      </AppText>
      <AppTextInput
        {...scaleProps}
        multiline
        aria-label={t('chat.composer.label')}
        placeholder={t(
          isOverlay
            ? 'chat.composer.overlayPlaceholder'
            : 'chat.composer.label',
        )}
        value={value}
        onChangeText={onChangeText}
        enterKeyHint={isOverlay ? 'send' : undefined}
        submitBehavior={isOverlay ? 'submit' : 'newline'}
        onSubmitEditing={isOverlay ? onSubmit : undefined}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, typography }) => ({
  field: {
    flex: 1,
    minHeight: COMPOSER_HEIGHT,
    maxHeight: MAX_HEIGHT,
    overflow: 'hidden',
    borderRadius: COMPOSER_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  overlayField: {
    borderColor: colors.onFillMuted,
    backgroundColor: colors.scrim,
  },
  text: {
    paddingHorizontal: spacing.lg,
    lineHeight: typography.body.lineHeight,
  },
  // Invisible. It gives the field the height of its text, and the input fills the field.
  heightGuide: { opacity: 0, marginVertical: TEXT_INSET },
  input: {
    position: 'absolute',
    inset: 0,
    paddingVertical: TEXT_INSET,
    textAlignVertical: 'top',
  },
}));
