import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import axios, { type AxiosError, type AxiosInstance } from 'axios';

import type { Coordinate } from '../../src/utils/geoTypes';
import { PHOTO_DIRECTORY } from './paths';

export interface Account {
  id: string;
  email: string;
  handle: string;
  token: string;
  /** Calls the real API as this account, for set-up that the test is not about. */
  api: AxiosInstance;
}

interface Session {
  token: string;
  user: { id: string; handle: string };
}

export function createApiClient(token?: string): AxiosInstance {
  const client = axios.create({
    baseURL: process.env.E2E_API_URL,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    proxy: false,
  });
  client.interceptors.response.use(undefined, (error: AxiosError) => {
    error.message += ` for ${error.config?.url ?? ''}: ${JSON.stringify(error.response?.data)}`;
    throw error;
  });
  return client;
}

export function createUniqueHandle(prefix = 'user'): string {
  return `${prefix}_${randomBytes(3).toString('hex')}`;
}

export function createUniqueEmail(): string {
  return `${createUniqueHandle()}@example.com`;
}

async function openSession(request: {
  email: string;
  isEditor?: boolean;
}): Promise<Account> {
  const { data } = await createApiClient().post<Session>(
    '/dev/sessions',
    request,
  );
  return {
    id: data.user.id,
    handle: data.user.handle,
    email: request.email,
    token: data.token,
    api: createApiClient(data.token),
  };
}

/** Creates an account that has finished signing up. */
export async function createAccount({
  handle = createUniqueHandle(),
  displayName,
  isEditor,
}: {
  handle?: string;
  displayName?: string;
  isEditor?: boolean;
} = {}): Promise<Account> {
  const account = await openSession({ email: createUniqueEmail(), isEditor });
  await account.api.patch('/me', { handle, displayName });
  return { ...account, handle };
}

/** Signs in as one of the seed's test logins: the first, unless `handle` names another. */
export async function signInAsTestLogin(handle?: string): Promise<Account> {
  const { data } = await createApiClient().get<{
    items: { email: string; handle: string }[];
  }>('/dev/logins');
  const login = data.items.find(
    item => handle === undefined || item.handle === handle,
  );
  if (!login) {
    throw new Error(`No test login has the handle ${String(handle)}`);
  }
  return openSession({ email: login.email });
}

export async function readSignInCode(email: string): Promise<string> {
  const { data } = await createApiClient().get<{ items: { text: string }[] }>(
    '/dev/emails',
    { params: { to: email } },
  );
  const code = data.items[0]?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`No sign-in code was sent to ${email}`);
  }
  return code;
}

/** Resolves to the media id. */
async function uploadPhoto(
  account: Account,
  photoName = 'fig.jpg',
): Promise<string> {
  const bytes = await readFile(path.join(PHOTO_DIRECTORY, photoName));
  const form = new FormData();
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), photoName);
  return (await account.api.post<{ id: string }>('/media', form)).data.id;
}

/** Posts a public photo at `location`. Other `fields` go into the body of `POST /posts`. */
export async function postPhoto(
  account: Account,
  location: Coordinate,
  {
    photoName,
    ...fields
  }: { photoName?: string; [field: string]: unknown } = {},
): Promise<{ id: string; caption: string }> {
  const { data } = await account.api.post<{ id: string; caption: string }>(
    '/posts',
    {
      id: randomUUID(),
      mediaId: await uploadPhoto(account, photoName),
      caption: 'First figs are in',
      visibility: 'public',
      fix: { ...location, accuracyM: 8, fixAt: new Date().toISOString() },
      ...fields,
    },
  );
  return data;
}
