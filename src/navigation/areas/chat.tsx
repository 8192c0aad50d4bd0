import type { Area } from '../Area';

export const chatArea: Area = {};
