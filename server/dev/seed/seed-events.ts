import type { SeedContext } from './seed-context.js';

export function seedEvents(context: SeedContext): Promise<void> {
  context.clock.resumeSystemTime();
  return Promise.resolve();
}
