import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface PlaybackErrorProps {
  /** The file is on the device, so the connection cannot be the cause. */
  isLocalFile: boolean;
  onRetry: () => void;
}

/** Covers its parent, a player. */
export function PlaybackError({ isLocalFile, onRetry }: PlaybackErrorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const message = t(`posts.player.${isLocalFile ? 'fileFailed' : 'failed'}`);
  useAnnouncement(message);
  return (
    <View role="alert" style={[StyleSheet.absoluteFill, styles.cover]}>
      <AppText variant="label" color="onFill" align="center">
        {message}
      </AppText>
      <Button
        label={t('common.retry')}
        icon="refresh"
        variant="soft"
        size="medium"
        onPress={onRetry}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
}));
