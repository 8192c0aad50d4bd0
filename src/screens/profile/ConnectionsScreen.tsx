import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProfile } from '../../api/usersApi';
import { useCurrentUser } from '../../auth/useCurrentUser';
import { UnderlineTabs } from '../../components/common/UnderlineTabs';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { ConnectedPeople } from './components/ConnectedPeople';
import { FollowedPlaces } from './components/FollowedPlaces';

const VISITOR_LISTS = ['followers', 'following'] as const;
/** The places that someone follows can reveal where they live, so only they see them. */
const OWN_LISTS = [...VISITOR_LISTS, 'places'] as const;

export function ConnectionsScreen({
  navigation,
  route,
}: RootScreenProps<'Connections'>) {
  const { t } = useTranslation();
  const { userId, list } = route.params;
  const isOwn = useCurrentUser().id === userId;
  const { data: profile } = useProfile(userId);

  return (
    <Screen header={<Header title={profile && `@${profile.handle}`} />}>
      <UnderlineTabs
        options={(isOwn ? OWN_LISTS : VISITOR_LISTS).map(value => ({
          value,
          label: t(`profile.connections.${value}.tab`),
        }))}
        value={list}
        onChange={value => navigation.setParams({ list: value })}
        style={styles.tabs}
      />
      {list === 'places' ? (
        <FollowedPlaces />
      ) : (
        <ConnectedPeople
          key={list}
          userId={userId}
          list={list}
          requestCount={profile?.followRequestCount ?? 0}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
