import type supertest from 'supertest';

/** 401 is the answer to a suspended author. Any other status is a fault, not a refusal. */
const REFUSAL_STATUSES = [401, 404];

/** Returns undefined when the request is refused. */
export async function sendRead(
  client: supertest.Agent,
  path: string,
): Promise<supertest.Response | undefined> {
  const response = await client.get(path);
  if (REFUSAL_STATUSES.includes(response.status)) {
    return undefined;
  }
  if (!response.ok) {
    throw new Error(
      `GET ${path} answered ${response.status}: ${response.text}`,
    );
  }
  return response;
}

/** Searches the whole response, so that a leak through any field is found. */
export async function isTextServed(
  client: supertest.Agent,
  path: string,
  text: string,
): Promise<boolean> {
  const response = await sendRead(client, path);
  return response?.text.includes(text) ?? false;
}

export async function isPostCounted(
  client: supertest.Agent,
  path: string,
): Promise<boolean> {
  const response = await sendRead(client, path);
  return (
    response !== undefined &&
    (response.body as { postCount: number }).postCount !== 0
  );
}
