import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostKind } from '../../../api/types';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Spinner } from '../../../components/common/Spinner';
import { Touchable } from '../../../components/common/Touchable';
import { postKindIcons } from '../../../components/post/postKindIcons';
import { createThemedStyles } from '../../../styles/theme';

interface CapturePromptProps {
  kind: PostKind;
  isBusy: boolean;
  onPress: () => void;
}

/** Fills the media frame before there is media. A stream has nothing to capture here, so it is no button. */
export function CapturePrompt({ kind, isBusy, onPress }: CapturePromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLive = kind === 'live';
  const title = t(`create.capture.${kind}.title`);
  const iconColor = isLive ? 'onFill' : 'onAction';
  const content = (
    <>
      <View style={[styles.ring, isLive && styles.liveRing]}>
        <View style={[styles.shutter, isLive && styles.liveShutter]}>
          {isBusy ? (
            <Spinner color={iconColor} />
          ) : (
            <Icon name={postKindIcons[kind]} size={28} color={iconColor} />
          )}
        </View>
      </View>
      <AppText
        variant="heading"
        align="center"
        color={isLive ? 'onFill' : 'text'}
      >
        {title}
      </AppText>
      <AppText
        variant="metadata"
        align="center"
        color={isLive ? 'onFillMuted' : 'textMuted'}
        style={styles.message}
      >
        {t(`create.capture.${kind}.message`)}
      </AppText>
    </>
  );

  return isLive ? (
    <View style={[styles.prompt, styles.livePrompt]}>{content}</View>
  ) : (
    <Touchable
      aria-label={title}
      disabled={isBusy}
      onPress={onPress}
      style={styles.prompt}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  livePrompt: { backgroundColor: colors.countBadge },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colors.accent,
  },
  liveRing: { borderColor: colors.live },
  shutter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 68,
    height: 68,
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
  liveShutter: { backgroundColor: colors.live },
  message: { maxWidth: 260 },
}));
