import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { postKeys } from '../../api/postsApi';
import { useProfile } from '../../api/usersApi';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { useIsScreenActive } from '../../navigation/useIsScreenActive';
import { spacing } from '../../styles/tokens';
import { OwnProfileActions } from './components/OwnProfileActions';
import { ProfilePosts } from './components/ProfilePosts';
import { ProfileSummary } from './components/ProfileSummary';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const currentUser = useCurrentUser();
  const { data: profile, refetch } = useProfile(currentUser.id);
  const isActive = useIsScreenActive();

  // The tab stays mounted while people follow, replays finish and editors remove posts.
  useEffect(() => {
    if (isActive) {
      void refetch({ cancelRefetch: false });
      void queryClient.invalidateQueries(
        { queryKey: postKeys.lists },
        { cancelRefetch: false },
      );
    }
  }, [isActive, queryClient, refetch]);

  return (
    <Screen
      edges={['top']}
      header={
        <TabHeader
          title={t('profile.title')}
          trailing={
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
              style={styles.settings}
            />
          }
        />
      }
    >
      <ProfilePosts user={currentUser} onRefresh={refetch}>
        <ProfileSummary user={currentUser} counts={profile} />
        <OwnProfileActions requestCount={profile?.followRequestCount ?? 0} />
      </ProfilePosts>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { marginRight: -spacing.sm },
});
