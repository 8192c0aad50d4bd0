import type { ApiErrorCode } from '../api/ApiError';

/** The user text for the API error codes of one area. */
export type ErrorMessages = Partial<Record<ApiErrorCode, string>>;
