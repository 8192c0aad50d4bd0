import type { Area } from '../Area';

export const postsArea: Area = {};
