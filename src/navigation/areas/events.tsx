import type { TabArea } from '../Area';

export const eventsArea: TabArea = { TabScreen: () => null };
