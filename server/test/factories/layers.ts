import type { Layer } from '../../src/layers/layers.schemas.js';
import type { TestUser } from './users.js';

/** A square boundary whose south-west corner is at `lat` and `lng`. */
export function buildSquare(lat: number, lng: number, sizeDegrees: number) {
  const [north, east] = [lat + sizeDegrees, lng + sizeDegrees];
  const ring = [
    [lng, lat],
    [east, lat],
    [east, north],
    [lng, north],
    [lng, lat],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

/** Requests a Layer that approves at once: regional if `fields` has a boundary. */
export function postLayer(owner: TestUser, fields: object = {}) {
  return owner.api.post('/layers').send({
    name: 'A test Layer',
    type: 'boundary' in fields ? 'regional' : 'thematic',
    theme: 'Walks',
    approvalMode: 'auto',
    ...fields,
  });
}

export async function createTestLayer(
  owner: TestUser,
  fields: object = {},
): Promise<Layer> {
  const response = await postLayer(owner, fields).expect(201);
  return response.body as Layer;
}

export function postSubmission(
  submitter: TestUser,
  layer: { id: string },
  post: { id: string },
) {
  return submitter.api
    .post(`/layers/${layer.id}/submissions`)
    .send({ postId: post.id });
}

export function postInvitation(
  owner: TestUser,
  layer: { id: string },
  handle: string,
) {
  return owner.api.post(`/layers/${layer.id}/moderators`).send({ handle });
}

export async function addCoModerator(
  owner: TestUser,
  layer: { id: string },
  user: TestUser,
): Promise<void> {
  await postInvitation(owner, layer, user.handle).expect(204);
  await user.api.post(`/layers/${layer.id}/invitation/accept`).expect(204);
}
