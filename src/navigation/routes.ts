import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PostKind } from '../api/types';
import type { BoundingBox, Coordinate } from '../utils/geoTypes';

/** What the Map tab should bring into view. A post or event also gets its floating card. */
export type MapTarget = Coordinate &
  (
    | { type: 'post'; postId: string }
    | { type: 'event'; eventId: string }
    | { type: 'place'; name: string; placeId?: string; bounds?: BoundingBox }
  );

export type TabParamList = {
  Map: { target?: MapTarget } | undefined;
  Layers: undefined;
  Events: undefined;
  Profile: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Onboarding
  SignIn: undefined;
  CodeEntry: { email: string };
  HandleChoice: undefined;
  LocationPrompt: undefined;

  // Map
  Search: undefined;
  Place: { placeId: string };

  // Posts
  Post: { postId: string };
  EditPost: { postId: string };
  Photo: { postId: string };

  // Create
  Create:
    | { kind?: PostKind; eventId?: string; layerId?: string; draftId?: string }
    | undefined;
  Drafts: undefined;

  // Profile
  UserProfile: { handle: string };
  EditProfile: undefined;
  Connections: { userId: string; list: 'followers' | 'following' | 'places' };
  FollowRequests: undefined;

  // Settings
  Settings: undefined;
  BlockedAccounts: undefined;
  PrivacyZones: undefined;
  EditPrivacyZone: { zoneId?: string } | undefined;
  DeleteAccount: undefined;
  Credits: undefined;

  // Moderation
  ModerationQueue: undefined;

  // Layers
  Layer: { layerId: string };
  EditLayer: { layerId?: string } | undefined;
  LayerModeration: { layerId: string };

  // Events
  Event: { eventId: string; invite?: string };
  EditEvent: { eventId?: string } | undefined;
  EventAttendees: { eventId: string };
  EventModeration: { eventId: string };

  // Chat
  EventChat: { eventId: string };

  // Notifications
  Notifications: undefined;
  NotificationSettings: undefined;

  // Live
  LiveBroadcast: { postId: string };
  LiveViewer: { postId: string };
};

export type RootScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;
