import { isTextServed } from '../responses.js';
import {
  detectByCaption,
  detectByCount,
  detectByCover,
  type ReadPath,
} from './read-path.js';

export const LAYER_READ_PATHS: ReadPath[] = [
  {
    name: 'Layer posts',
    canRead: detectByCaption(({ layerId }) => `/layers/${layerId}/posts`),
  },
  {
    name: 'Layer count',
    canRead: detectByCount(({ layerId }) => `/layers/${layerId}`),
  },
  {
    name: 'Layer covers',
    canRead: detectByCover(({ layerId }) => `/layers/${layerId}`),
  },
  {
    name: 'nearby Layers',
    canRead: ({ post, layerId }, viewer) =>
      isTextServed(
        viewer.api,
        `/layers?list=nearby&lat=${post.lat}&lng=${post.lng}`,
        layerId,
      ),
  },
  {
    name: 'Layer memberships',
    canRead: ({ post, layerId }, viewer) =>
      isTextServed(viewer.api, `/posts/${post.id}/layers`, layerId),
  },
  {
    name: 'Layer pending queue',
    canRead: detectByCaption(
      ({ pendingLayerIds }, viewer) =>
        `/layers/${String(pendingLayerIds.get(viewer.id))}/submissions`,
    ),
  },
];
