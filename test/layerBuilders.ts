import type { Layer, LayerSubmission } from '../src/api/layersApi';
import { buildUserSummary } from './builders';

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
