import {
  type CanActivate,
  type ExecutionContext,
  Inject,
  Injectable,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import type { SessionRequest } from '../auth/session.js';
import { MINUTE_MS } from '../common/clock.js';
import { CONFIG, type Config } from '../config/config.js';
import { getClientAddress } from './client-address.decorator.js';
import { type RateLimit, RateLimiter } from './rate-limiter.js';

/** Replaces the default limit of a route. `'none'` is for health checks and signed file URLs. */
export const RouteRateLimit = Reflector.createDecorator<RateLimit | 'none'>();

/** Limits each route per account, or per client address where there is no session. */
@Injectable()
export class RateLimitGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly rateLimiter: RateLimiter,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const limit = this.getLimit(context);
    if (context.getType() === 'http' && limit !== 'none') {
      const request = context.switchToHttp().getRequest<SessionRequest>();
      const subject = request.session?.userId ?? getClientAddress(request);
      await this.rateLimiter.consume(limit, subject);
    }
    return true;
  }

  private getLimit(context: ExecutionContext): RateLimit | 'none' {
    const handler = context.getHandler();
    const controller = context.getClass();
    const routeLimit = this.reflector.getAllAndOverride<
      RateLimit | 'none' | undefined
    >(RouteRateLimit, [handler, controller]);
    return (
      routeLimit ?? {
        name: `${controller.name}.${handler.name} requests`,
        maxCount: this.config.REQUESTS_PER_MINUTE,
        windowMs: MINUTE_MS,
      }
    );
  }
}
