import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useSession } from '../../auth/SessionContext';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { createThemedStyles } from '../../styles/theme';

interface AccountUnavailableScreenProps {
  isRetrying: boolean;
  onRetry: () => void;
}

/** Shown when there is a session, but its account is neither cached nor reachable. */
export function AccountUnavailableScreen({
  isRetrying,
  onRetry,
}: AccountUnavailableScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { signOut } = useSession();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('auth.accountUnavailable')}
          message={t('errors.network')}
        />
      </ScrollView>
      <Button
        label={t('common.retry')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
      <Button label={t('auth.signOut')} variant="soft" onPress={signOut} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1 },
  screen: {
    flex: 1,
    gap: spacing.sm,
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
}));
