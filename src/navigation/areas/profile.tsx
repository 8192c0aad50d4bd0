import type { TabArea } from '../Area';

export const profileArea: TabArea = { TabScreen: () => null };
