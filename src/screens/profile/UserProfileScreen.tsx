import { useProfileByHandle, type Profile } from '../../api/usersApi';
import { normalizeHandle } from '../../auth/handle';
import { useCurrentUser } from '../../auth/useCurrentUser';
import {
  getAvailableData,
  QueryState,
} from '../../components/common/QueryState';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { ClosedProfile } from './components/ClosedProfile';
import { OwnProfileActions } from './components/OwnProfileActions';
import { ProfileMenu } from './components/ProfileMenu';
import { ProfilePosts } from './components/ProfilePosts';
import { ProfileSkeleton } from './components/ProfileSkeleton';
import { ProfileSummary } from './components/ProfileSummary';
import { VisitorActions } from './components/VisitorActions';

export function UserProfileScreen({ route }: RootScreenProps<'UserProfile'>) {
  const currentUser = useCurrentUser();
  const handle = normalizeHandle(route.params.handle);
  const query = useProfileByHandle(handle);
  const profile = getAvailableData(query);
  const isOwn = profile?.id === currentUser.id;

  function renderProfile(data: Profile) {
    if (data.access !== 'open') {
      return <ClosedProfile user={data} access={data.access} />;
    }
    return (
      <ProfilePosts key={data.id} user={data} onRefresh={query.refetch}>
        <ProfileSummary user={data} counts={data} />
        {isOwn ? (
          <OwnProfileActions requestCount={data.followRequestCount} />
        ) : (
          <VisitorActions profile={data} />
        )}
      </ProfilePosts>
    );
  }

  return (
    <Screen
      header={
        <Header
          title={`@${profile?.handle ?? handle}`}
          trailing={profile && !isOwn && <ProfileMenu profile={profile} />}
        />
      }
    >
      <QueryState query={query} skeleton={<ProfileSkeleton />}>
        {renderProfile}
      </QueryState>
    </Screen>
  );
}
