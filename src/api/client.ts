import { LIMITS } from '../config/limits';
import { sendRequest } from './axiosInstance';
import type {
  Method,
  RequestBody,
  ResponseBody,
  Route,
  RouteParameters,
} from './operationTypes';

const UPLOAD_TIMEOUT_MS = LIMITS.uploadTimeoutSec * 1000;

interface CommonOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface UntypedOptions extends CommonOptions {
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
}

type RequestOptions<M extends Method, R extends Route<M>> = CommonOptions &
  RouteParameters<M, R> &
  ([RequestBody<M, R>] extends [never]
    ? { body?: never }
    : { body: RequestBody<M, R> });

/** Makes the options argument optional when all of its fields are. */
type OptionsArgument<Options> = object extends Options
  ? [options?: Options]
  : [options: Options];

interface UploadOptions extends CommonOptions {
  formData: FormData;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

function buildConfig(
  method: Method,
  route: string,
  { path, query, body, signal, timeoutMs }: UntypedOptions = {},
) {
  const url = route.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(path?.[name])),
  );
  return { method, url, params: query, data: body, signal, timeout: timeoutMs };
}

function createRequester<M extends Method>(method: M) {
  return <R extends Route<M>>(
    route: R,
    ...[options]: OptionsArgument<RequestOptions<M, R>>
  ) =>
    sendRequest<ResponseBody<M, R>>(
      buildConfig(method, route, options as UntypedOptions | undefined),
    );
}

function uploadForm<R extends Route<'post'>>(
  route: R,
  options: UploadOptions & RouteParameters<'post', R>,
) {
  const { formData, onProgress, timeoutMs = UPLOAD_TIMEOUT_MS } = options;
  return sendRequest<ResponseBody<'post', R>>({
    ...buildConfig('post', route, {
      ...(options as UntypedOptions),
      body: formData,
      timeoutMs,
    }),
    // Without it axios labels the body as URL-encoded, which Android rejects. The boundary is added natively.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(1, progress)),
  });
}

/** Requests whose route, parameters, body and response are typed by the OpenAPI file. */
export const api = {
  get: createRequester('get'),
  post: createRequester('post'),
  put: createRequester('put'),
  patch: createRequester('patch'),
  delete: createRequester('delete'),
  upload: uploadForm,
};
