import { getStateFromPath } from '@react-navigation/native';

import type { RootParamList } from './routes';

const APP_SCHEME = 'hereabouts://';

const linkPaths = {
  Post: 'p/:postId',
  LiveViewer: 'live/:postId',
  Event: 'e/:eventId',
  EventChat: 'e/:eventId/chat',
  Layer: 'l/:layerId',
  LayerModeration: 'l/:layerId/moderation',
  UserProfile: 'u/:handle',
  FollowRequests: 'follow-requests',
  Notifications: 'notifications',
  Drafts: 'drafts',
} satisfies Partial<Record<keyof RootParamList, string>>;

interface LinkTarget {
  name: string;
  params?: object;
}

/** The screen that `url` names, or null when it is not one of the app's links. */
export function parseLink(url: string, apiUrl: string): LinkTarget | null {
  const prefix = [APP_SCHEME, `${apiUrl}/`].find(candidate =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (prefix === undefined) {
    return null;
  }
  const path = url.slice(prefix.length).replace(/#.*/, '');
  try {
    const route = getStateFromPath(path, { screens: linkPaths })?.routes[0];
    return route && route.name in linkPaths
      ? { name: route.name, params: route.params }
      : null;
  } catch {
    // Malformed percent-encoding throws a URIError.
    return null;
  }
}

/** The link that opens the app at `path`, such as `p/<postId>`, for a local notification. */
export function buildAppLink(path: string): string {
  return `${APP_SCHEME}${path}`;
}
