import type { ServerErrorCode } from './types';

/** `network`: no response arrived. `unknown`: the response carried no code, as from a proxy. */
export type ApiErrorCode = ServerErrorCode | 'network' | 'timeout' | 'unknown';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** The HTTP status, or null when there was no HTTP response. */
    readonly status: number | null = null,
    /** Set by a rate limit or slow mode. */
    readonly retryAfterSec?: number,
  ) {
    super(message);
    this.name = 'ApiError';
  }

  /** True when the same request may succeed later. */
  get isTransient(): boolean {
    const isServerBusy =
      this.status !== null && (this.status >= 500 || this.status === 429);
    return this.code === 'network' || this.code === 'timeout' || isServerBusy;
  }
}

/** True when the item does not exist, or is hidden from the viewer. */
export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
