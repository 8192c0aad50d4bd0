import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { LIMITS } from '../../config/limits.js';
import { Database } from '../../database/database.js';
import { ApiError, createNotFoundError } from '../../errors/api-error.js';
import { UsersService } from '../../users/users.service.js';
import { PrivacyZonesRepository } from './privacy-zones.repository.js';
import type { PrivacyZone, PrivacyZoneInput } from './privacy-zones.schemas.js';

/** Stores zones for their owner's app, which applies them. No other response depends on a zone. */
@Injectable()
export class PrivacyZonesService {
  constructor(
    private readonly repository: PrivacyZonesRepository,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  listZones(userId: string): Promise<PrivacyZone[]> {
    return this.repository.listZones(userId);
  }

  createZone(userId: string, input: PrivacyZoneInput): Promise<PrivacyZone> {
    return this.database.runInTransaction(async () => {
      await this.users.lockActiveUser(userId);
      const zones = await this.repository.listZones(userId);
      if (zones.length >= LIMITS.maxPrivacyZoneCount) {
        throw new ApiError(
          'privacy_zone_limit_reached',
          `An account has at most ${LIMITS.maxPrivacyZoneCount} privacy zones`,
        );
      }
      return this.repository.insertZone(userId, input, this.clock.now());
    });
  }

  async updateZone(
    id: string,
    userId: string,
    input: PrivacyZoneInput,
  ): Promise<PrivacyZone> {
    const zone = await this.repository.updateZone(id, userId, input);
    if (!zone) {
      throw createNotFoundError('Privacy zone', id);
    }
    return zone;
  }

  deleteZone(id: string, userId: string): Promise<void> {
    return this.repository.deleteZone(id, userId);
  }
}
