import { HttpException } from '@nestjs/common';

import {
  isTransientDatabaseError,
  isForeignKeyViolation,
} from '../database/database-errors.js';
import { ApiError, type ErrorCode } from './api-error.js';

const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  503: 'service_unavailable',
};

/** Returns the status of a NestJS exception or of an Express middleware error. */
function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) {
    return error.getStatus();
  }
  return 'status' in error && typeof error.status === 'number'
    ? error.status
    : 500;
}

/** Translates anything thrown by a handler. An unexpected error's details stay in `cause`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable', {
      cause: error,
    });
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'A referenced resource no longer exists');
  }
  if (error instanceof Error) {
    const status = getHttpStatus(error);
    if (status < 500 || status in CODES_BY_STATUS) {
      const code = CODES_BY_STATUS[status] ?? 'invalid_request';
      return new ApiError(code, error.message);
    }
  }
  return new ApiError('internal_error', 'Unexpected server error', {
    cause: error,
  });
}
