import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { isPersistedQuery } from '../../api/queryPersistence';
import { createThemedStyles } from '../../styles/theme';
import { logError } from '../../utils/logError';
import { EmptyState } from '../common/EmptyState';

interface CrashBoundaryProps {
  /** Shown above the fallback, so that the user can leave a screen that keeps crashing. */
  header?: ReactNode;
  children: ReactNode;
}

/** Catches a rendering error and offers to mount `children` again. */
export function CrashBoundary({ header, children }: CrashBoundaryProps) {
  const queryClient = useQueryClient();

  // A cached response that caused the crash would cause it again before any refetch could start.
  function removeUnobservedQueries() {
    queryClient.removeQueries({
      predicate: query =>
        query.getObserversCount() === 0 && !isPersistedQuery(query),
    });
  }

  return (
    <ErrorBoundary
      fallback={<CrashFallback header={header} />}
      onError={logError}
      onReset={removeUnobservedQueries}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashFallback({ header }: { header: ReactNode }) {
  const { resetBoundary } = useErrorBoundary();
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      {header}
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          isAnnounced
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: resetBoundary,
          }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
