import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../styles/tokens';
import { StatusPill } from './StatusPill';

/** Renders nothing while the app is online. */
export function OfflineBar({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <StatusPill
      icon="cloud-offline-outline"
      label={message ?? t('common.offline.bar')}
      style={styles.bar}
    />
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: spacing.xs },
});
