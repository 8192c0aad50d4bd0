import type { Area } from '../Area';

export const settingsArea: Area = {};
