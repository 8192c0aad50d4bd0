import { z } from 'zod';

import { ERROR_STATUSES } from './error-statuses.js';

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z
  .object({
    code: z
      .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
      .meta({ id: 'ErrorCode' }),
    message: z.string(),
    retryAfterSec: z.int().optional(),
  })
  .meta({ id: 'ErrorBody' });
type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal with a stable `code`. `message` is technical: the app shows its own text for each code. */
export class ApiError extends Error {
  readonly retryAfterSec: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSec?: number } = {},
  ) {
    super(message, options);
    this.retryAfterSec = options.retryAfterSec;
  }

  get status(): number {
    return ERROR_STATUSES[this.code];
  }

  toBody(): ErrorBody {
    const { code, message, retryAfterSec } = this;
    return { code, message, retryAfterSec };
  }
}

/** Missing rows and rows that the viewer may not see get this same error. */
export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError('not_found', `${resource} ${id} was not found`);
}
