import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { ApiError, type ApiErrorCode } from '../src/api/ApiError';
import { axiosInstance } from '../src/api/axiosInstance';
import type {
  Method,
  RequestBody,
  RequestQuery,
  ResponseBody,
  Route,
} from '../src/api/operationTypes';

interface MockRequest<Body = unknown, Query = unknown> {
  path: Record<string, string>;
  query: Query;
  body: Body;
  /** Holds the headers, the abort signal and `onUploadProgress`. */
  config: InternalAxiosRequestConfig;
}

type RouteRequest<M extends Method, R extends Route<M>> = MockRequest<
  RequestBody<M, R>,
  RequestQuery<M, R>
>;

type Reply<M extends Method, R extends Route<M>> =
  | ResponseBody<M, R>
  | ((
      request: RouteRequest<M, R>,
    ) => ResponseBody<M, R> | Promise<ResponseBody<M, R>>);

interface Handler {
  method: Method;
  pattern: RegExp;
  getReply: (request: never) => unknown;
  requests: unknown[];
}

let handlers: Handler[] = [];
let unmockedRequests: string[] = [];

function toAxiosError(
  { code, message, status }: ApiError,
  config: InternalAxiosRequestConfig,
): AxiosError {
  if (status === null) {
    return new AxiosError(
      message,
      code === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK,
      config,
    );
  }
  const response = {
    data: { code, message },
    status,
    statusText: '',
    headers: {},
    config,
  };
  return new AxiosError(
    message,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    null,
    response,
  );
}

async function handleRequest(
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse> {
  const { method, url = '' } = config;
  const data: unknown = config.data;
  const handler = handlers.find(
    candidate => candidate.method === method && candidate.pattern.test(url),
  );
  if (!handler) {
    unmockedRequests.push(`${method} ${url}`);
    throw new AxiosError(
      `No mock for ${method} ${url}`,
      AxiosError.ERR_NETWORK,
      config,
    );
  }
  const request: MockRequest = {
    path: { ...handler.pattern.exec(url)?.groups },
    query: config.params ?? {},
    body: typeof data === 'string' ? JSON.parse(data) : data,
    config,
  };
  handler.requests.push(request);
  try {
    const body = await handler.getReply(request as never);
    return { data: body, status: 200, statusText: '', headers: {}, config };
  } catch (error) {
    throw error instanceof ApiError ? toAxiosError(error, config) : error;
  }
}

/**
 * Answers a route with a body or a function, which may throw an `ApiError`. The newest mock wins.
 * Returns the list that collects the route's requests.
 */
export function mockApi<M extends Method, R extends Route<M>>(
  method: M,
  route: R,
  reply?: Reply<M, R>,
): RouteRequest<M, R>[] {
  const requests: RouteRequest<M, R>[] = [];
  const pattern = new RegExp(
    `^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  );
  const getReply =
    typeof reply === 'function' ? (reply as Handler['getReply']) : () => reply;
  handlers.unshift({ method, pattern, getReply, requests });
  return requests;
}

/** Makes a route fail. `network` and `timeout` fail without a response. */
export function mockApiError<M extends Method, R extends Route<M>>(
  method: M,
  route: R,
  code: ApiErrorCode,
  status = 422,
) {
  return mockApi(method, route, () => {
    throw new ApiError(
      code,
      `Mocked ${code}`,
      code === 'network' || code === 'timeout' ? null : status,
    );
  });
}

/** Leaves a route's requests unanswered, for a loading state. */
export function mockPendingApi<M extends Method, R extends Route<M>>(
  method: M,
  route: R,
) {
  return mockApi(method, route, () => new Promise<never>(() => {}));
}

axiosInstance.defaults.adapter = handleRequest;

beforeEach(() => {
  handlers = [];
  unmockedRequests = [];
});

afterEach(() => {
  if (unmockedRequests.length > 0) {
    throw new Error(
      `Requests without a mockApi call: ${unmockedRequests.join(', ')}`,
    );
  }
});
