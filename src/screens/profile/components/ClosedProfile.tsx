import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { UserSummary } from '../../../api/types';
import { EmptyState } from '../../../components/common/EmptyState';
import { useBlockActions } from '../../../components/people/useBlockActions';

interface ClosedProfileProps {
  user: UserSummary;
  access: 'blocked' | 'unavailable';
}

/** The `unavailable` text names no cause, because a block is silent. */
export function ClosedProfile({ user, access }: ClosedProfileProps) {
  const { t } = useTranslation();
  const { buildUnblockAction } = useBlockActions();
  const isBlocked = access === 'blocked';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        tone="neutral"
        icon={isBlocked ? 'ban-outline' : 'eye-off-outline'}
        title={t(`profile.access.${access}.title`, { handle: user.handle })}
        message={t(`profile.access.${access}.message`)}
        action={
          isBlocked
            ? {
                label: t('profile.unblock.confirm'),
                onPress: buildUnblockAction(user).onPress,
              }
            : undefined
        }
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
