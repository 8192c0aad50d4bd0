import type { Area } from '../Area';
import { chatArea } from './chat';
import { createArea } from './create';
import { eventsArea } from './events';
import { layersArea } from './layers';
import { liveArea } from './live';
import { mapArea } from './map';
import { moderationArea } from './moderation';
import { notificationsArea } from './notifications';
import { postsArea } from './posts';
import { profileArea } from './profile';
import { settingsArea } from './settings';

export const areas: Record<string, Area> = {
  chatArea,
  createArea,
  eventsArea,
  layersArea,
  liveArea,
  mapArea,
  moderationArea,
  notificationsArea,
  postsArea,
  profileArea,
  settingsArea,
};
