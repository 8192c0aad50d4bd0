import type { ApiErrorCode } from '../../api/ApiError';
import { auth, authErrors } from './auth';
import { chat, chatErrors } from './chat';
import { common, commonErrors } from './common';
import { create, createErrors } from './create';
import { events, eventsErrors } from './events';
import { layers, layersErrors } from './layers';
import { live, liveErrors } from './live';
import { map, mapErrors } from './map';
import { moderation, moderationErrors } from './moderation';
import { notifications, notificationsErrors } from './notifications';
import { posts, postsErrors } from './posts';
import { profile, profileErrors } from './profile';
import { settings, settingsErrors } from './settings';

/** Fails to type-check when the server has an error code that no area gives a text. */
const errors = {
  ...authErrors,
  ...chatErrors,
  ...commonErrors,
  ...createErrors,
  ...eventsErrors,
  ...layersErrors,
  ...liveErrors,
  ...mapErrors,
  ...moderationErrors,
  ...notificationsErrors,
  ...postsErrors,
  ...profileErrors,
  ...settingsErrors,
} satisfies Record<ApiErrorCode, string>;

export const en = {
  auth,
  chat,
  common,
  create,
  events,
  layers,
  live,
  map,
  moderation,
  notifications,
  posts,
  profile,
  settings,
  errors,
};
