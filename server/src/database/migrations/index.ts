import type { Migration } from 'kysely';

import * as accounts from './0001-accounts.js';
import * as media from './0002-media.js';
import * as places from './0003-places.js';
import * as events from './0004-events.js';
import * as posts from './0005-posts.js';
import * as people from './0006-people.js';
import * as layers from './0007-layers.js';
import * as live from './0008-live.js';
import * as chat from './0009-chat.js';
import * as moderation from './0010-moderation.js';
import * as notifications from './0011-notifications.js';
import * as map from './0012-map.js';
import * as jobLeases from './0013-job-leases.js';
import * as layerRemovalNotifications from './0014-layer-removal-notifications.js';
import * as vietnamContexts from './0015-vietnam-contexts.js';
import * as deletedAccounts from './0016-deleted-accounts.js';
import * as suspendedLayerFollowers from './0017-suspended-layer-followers.js';
import * as mapEdgeIndex from './0018-map-edge-index.js';

export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-media': media,
  '0003-places': places,
  '0004-events': events,
  '0005-posts': posts,
  '0006-people': people,
  '0007-layers': layers,
  '0008-live': live,
  '0009-chat': chat,
  '0010-moderation': moderation,
  '0011-notifications': notifications,
  '0012-map': map,
  '0013-job-leases': jobLeases,
  '0014-layer-removal-notifications': layerRemovalNotifications,
  '0015-vietnam-contexts': vietnamContexts,
  '0016-deleted-accounts': deletedAccounts,
  '0017-suspended-layer-followers': suspendedLayerFollowers,
  '0018-map-edge-index': mapEdgeIndex,
};
