import { StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Parses every parameter that declares a `schema`. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: issues => {
    const problems = issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(issue => {
      const path = issue.path?.map(segment =>
        String(typeof segment === 'object' ? segment.key : segment),
      );
      return path?.length
        ? `${path.join('.')}: ${issue.message}`
        : issue.message;
    });
    return new ApiError('invalid_request', problems.join('; '));
  },
});
