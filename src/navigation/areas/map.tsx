import type { TabArea } from '../Area';

export const mapArea: TabArea = { TabScreen: () => null };
