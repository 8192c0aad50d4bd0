import type { Area } from '../Area';

export const notificationsArea: Area = {};
