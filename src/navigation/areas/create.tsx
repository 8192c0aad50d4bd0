import type { Area } from '../Area';

export const createArea: Area = {};
