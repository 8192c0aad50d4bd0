import type { Area } from '../Area';

export const liveArea: Area = {};
