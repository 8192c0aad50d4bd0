import type { SeedContext } from './seed-context.js';

export function seedPosts(context: SeedContext): Promise<void> {
  context.clock.resumeSystemTime();
  return Promise.resolve();
}
