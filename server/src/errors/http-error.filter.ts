import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';

import { toApiError } from './to-api-error.js';

@Catch()
export class HttpErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      // The request log includes `response.err`.
      response.err = apiError;
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError.retryAfterSec !== undefined) {
      response.setHeader('Retry-After', apiError.retryAfterSec);
    }
    response.status(apiError.status).type('json').json(apiError.toBody());
  }
}
