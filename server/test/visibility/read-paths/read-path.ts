import type { TestUser } from '../../factories/users.js';
import type { PostScenario, PostState } from '../post-scenario.js';
import { isPostCounted, isTextServed } from '../responses.js';

/** A way to learn of a post. */
export interface ReadPath {
  name: string;
  canRead: (scenario: PostScenario, viewer: TestUser) => Promise<boolean>;
  /** True when the path also serves an editor who reviews a report. */
  servesReviewer?: boolean;
  /** The only states in which the path has the post at all. */
  states?: PostState[];
}

/** The states in which a post is active and its visibility is public. */
export const PUBLIC_POST_STATES: PostState[] = ['public', 'underReview'];

type PathBuilder = (scenario: PostScenario, viewer: TestUser) => string;

export function detectByCaption(buildPath: PathBuilder): ReadPath['canRead'] {
  return (scenario, viewer) =>
    isTextServed(
      viewer.api,
      buildPath(scenario, viewer),
      scenario.post.caption,
    );
}

export function detectByCover(buildPath: PathBuilder): ReadPath['canRead'] {
  return (scenario, viewer) =>
    isTextServed(viewer.api, buildPath(scenario, viewer), scenario.mediaId);
}

export function detectByCount(buildPath: PathBuilder): ReadPath['canRead'] {
  return (scenario, viewer) =>
    isPostCounted(viewer.api, buildPath(scenario, viewer));
}
