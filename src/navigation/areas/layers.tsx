import type { TabArea } from '../Area';

export const layersArea: TabArea = { TabScreen: () => null };
