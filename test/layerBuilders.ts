import type { QueueItem } from '../src/api/layerQueueApi';
import type { Layer, LayerSubmission } from '../src/api/layersApi';
import { buildPost, buildUserSummary } from './builders';

export function buildLayer(overrides: Partial<Layer> = {}): Layer {
  return {
    id: 'layer-1',
    name: 'Golden hour',
    type: 'thematic',
    theme: 'Sunsets',
    rules: 'The last hour of light only.',
    approvalMode: 'auto',
    owner: buildUserSummary(),
    covers: [],
    postCount: 0,
    followerCount: 1,
    isFollowed: false,
    viewerRole: null,
    pendingCount: 0,
    distanceM: null,
    createdAt: '2027-01-01T12:00:00.000Z',
    boundary: null,
    bbox: null,
    isViewerInvited: false,
    ...overrides,
  };
}

export function buildSubmission(
  overrides: Partial<LayerSubmission> = {},
): LayerSubmission {
  return {
    layerId: 'layer-1',
    layerName: 'Golden hour',
    postId: 'post-1',
    state: 'approved',
    canWithdraw: false,
    ...overrides,
  };
}

export function buildRegionalLayer(overrides: Partial<Layer> = {}): Layer {
  const ring = [
    [10, 10],
    [11, 10],
    [11, 11],
    [10, 10],
  ];
  return buildLayer({
    type: 'regional',
    boundary: { type: 'MultiPolygon', coordinates: [[ring]] },
    bbox: [10, 10, 11, 11],
    ...overrides,
  });
}

export function buildQueueItem(caption: string): QueueItem {
  const post = buildPost({ caption });
  return {
    postId: post.id,
    post,
    submitter: post.author,
    submittedAt: post.createdAt,
  };
}
