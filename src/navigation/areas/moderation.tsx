import type { Area } from '../Area';

export const moderationArea: Area = {};
