import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button, type ButtonAction } from '../../../components/common/Button';
import { Spinner } from '../../../components/common/Spinner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createThemedStyles } from '../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE } from '../../../styles/tokens';

interface StreamNoticeProps {
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** Explains a wait, in the centre of the free space. */
export function StreamNotice({ title, message, action }: StreamNoticeProps) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View style={styles.area}>
      <View role="status" style={styles.card}>
        <Spinner color="onFill" />
        <AppText
          variant="heading"
          color="onFill"
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText
            variant="metadata"
            color="onFill"
            align="center"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {message}
          </AppText>
        )}
        {action && <Button {...action} variant="soft" size="medium" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    gap: spacing.sm,
    maxWidth: 280,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
}));
