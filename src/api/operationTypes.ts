import type { paths } from './schema.generated';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The route templates that accept `M`. */
export type Route<M extends Method> = {
  [R in keyof paths]: paths[R][M] extends { responses: unknown } ? R : never;
}[keyof paths];

type Operation<M extends Method, R extends keyof paths> = paths[R][M];

type JsonContent<Holder> = Holder extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : never;

/** The `path` and `query` parameters, each required only when the route requires it. */
export type RouteParameters<M extends Method, R extends Route<M>> =
  Operation<M, R> extends {
    parameters: infer Parameters extends { path?: unknown; query?: unknown };
  }
    ? Pick<Parameters, 'path' | 'query'>
    : never;

export type RequestQuery<M extends Method, R extends Route<M>> = NonNullable<
  RouteParameters<M, R>['query']
>;

export type RequestBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { requestBody?: infer Holder }
    ? JsonContent<Holder>
    : never;

type SuccessBody<Responses> = JsonContent<
  Responses[keyof Responses & (200 | 201 | 202)]
>;

/** The JSON body of the success response, or undefined when it has none. */
export type ResponseBody<M extends Method, R extends Route<M>> =
  Operation<M, R> extends { responses: infer Responses }
    ? [SuccessBody<Responses>] extends [never]
      ? undefined
      : SuccessBody<Responses>
    : never;
