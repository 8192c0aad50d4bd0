import {
  type CallHandler,
  type ExecutionContext,
  HttpStatus,
  Inject,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { catchError, map, type Observable, of } from 'rxjs';

import { CONFIG, type Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';
import { inviteTokenSchema } from '../events/events.schemas.js';
import { UNAVAILABLE_CONTENT } from './page-contents.js';
import { type PageContent, type PageLinks, renderPage } from './page-layout.js';

function isUnavailableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'not_found' || error.code === 'invalid_request')
  );
}

/** Renders a route's content as HTML. A malformed, missing or restricted target gets one page. */
@Injectable()
export class FallbackPageInterceptor implements NestInterceptor {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  intercept(
    context: ExecutionContext,
    next: CallHandler<PageContent>,
  ): Observable<string> {
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    return next.handle().pipe(
      catchError((error: unknown) => {
        if (!isUnavailableError(error)) {
          throw error;
        }
        response.status(HttpStatus.NOT_FOUND);
        return of(UNAVAILABLE_CONTENT);
      }),
      map(content => {
        // The content can become private, and the URL can hold an invite token.
        response.set({
          'Cache-Control': 'no-store',
          'Referrer-Policy': 'no-referrer',
          'Content-Security-Policy': this.buildSecurityPolicy(),
        });
        return renderPage(content, this.buildLinks(request));
      }),
    );
  }

  /** Allows no script. Media URLs are absolute, so they may name another origin than the request. */
  private buildSecurityPolicy(): string {
    return [
      "default-src 'none'",
      "style-src 'unsafe-inline'",
      "font-src 'self'",
      `img-src ${this.config.PUBLIC_URL}`,
      `media-src ${this.config.PUBLIC_URL}`,
      "frame-ancestors 'none'",
    ].join('; ');
  }

  private buildLinks({ path, query }: Request): PageLinks {
    const invite = inviteTokenSchema.safeParse(query.invite).data;
    const appQuery = invite ? `?invite=${encodeURIComponent(invite)}` : '';
    return {
      canonicalUrl: `${this.config.PUBLIC_URL}${path}`,
      appUrl: `hereabouts:/${path}${appQuery}`,
    };
  }
}
