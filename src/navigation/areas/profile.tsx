import { ConnectionsScreen } from '../../screens/profile/ConnectionsScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { FollowRequestsScreen } from '../../screens/profile/FollowRequestsScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { UserProfileScreen } from '../../screens/profile/UserProfileScreen';
import type { TabArea } from '../Area';
import { Stack } from '../Stack';

export const profileArea: TabArea = {
  TabScreen: ProfileScreen,
  screens: (
    <>
      <Stack.Screen name="UserProfile" component={UserProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Connections" component={ConnectionsScreen} />
      <Stack.Screen name="FollowRequests" component={FollowRequestsScreen} />
    </>
  ),
};
