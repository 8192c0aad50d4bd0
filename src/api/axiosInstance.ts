import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { recordServerDate } from '../utils/serverClock';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

export const axiosInstance = axios.create({
  timeout: DEFAULT_TIMEOUT_MS,
  // Repeats the key of an array parameter without brackets, as OpenAPI's default style does.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

/** A proxy in front of the server can answer with any body. */
type ErrorBody = Partial<Schemas['ErrorBody']> | null;

interface Credentials {
  token: string;
  /** Called when the server answers 401 to this token. */
  onRejected: () => void;
}

let credentials: Credentials | null = null;

export function setApiUrl(apiUrl: string): void {
  axiosInstance.defaults.baseURL = apiUrl;
}

export function setCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

export function hasToken(token: string): boolean {
  return credentials?.token === token;
}

function recordResponseDate(response: AxiosResponse | undefined): void {
  const dateHeader: unknown = response?.headers.date;
  if (typeof dateHeader === 'string') {
    recordServerDate(dateHeader);
  }
}

function toApiError({
  code,
  message,
  response,
}: AxiosError<ErrorBody>): ApiError {
  if (!response) {
    return new ApiError(
      code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
      message,
    );
  }
  return new ApiError(
    response.data?.code ?? 'unknown',
    response.data?.message ?? message,
    response.status,
    response.data?.retryAfterSec,
  );
}

/** Resolves to the response body. Rejects with an `ApiError`, or with axios's `CanceledError` when aborted. */
export async function sendRequest<Body>(
  config: Omit<AxiosRequestConfig, 'headers'> & {
    headers?: Record<string, string>;
  },
): Promise<Body> {
  const sentCredentials = credentials;
  const authorization = sentCredentials && {
    Authorization: `Bearer ${sentCredentials.token}`,
  };
  try {
    const response = await axiosInstance.request<Body>({
      ...config,
      headers: { ...config.headers, ...authorization },
    });
    recordResponseDate(response);
    return response.data;
  } catch (error) {
    if (!isAxiosError<ErrorBody>(error)) {
      throw error;
    }
    recordResponseDate(error.response);
    // A late 401 for the previous account must not end the current session.
    if (error.response?.status === 401 && sentCredentials === credentials) {
      credentials?.onRejected();
    }
    const apiError = toApiError(error);
    throw isCancel(error) ? error : apiError;
  }
}
