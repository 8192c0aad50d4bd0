import { Injectable } from '@nestjs/common';

import { Database } from '../../database/database.js';
import type { PrivacyZone, PrivacyZoneInput } from './privacy-zones.schemas.js';

const ZONE_COLUMNS = ['id', 'name', 'lat', 'lng', 'radiusM'] as const;

@Injectable()
export class PrivacyZonesRepository {
  constructor(private readonly database: Database) {}

  listZones(userId: string): Promise<PrivacyZone[]> {
    return this.database.query
      .selectFrom('privacyZones')
      .select(ZONE_COLUMNS)
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .orderBy('id')
      .execute();
  }

  insertZone(
    userId: string,
    input: PrivacyZoneInput,
    createdAt: Date,
  ): Promise<PrivacyZone> {
    return this.database.query
      .insertInto('privacyZones')
      .values({ ...input, userId, createdAt })
      .returning(ZONE_COLUMNS)
      .executeTakeFirstOrThrow();
  }

  updateZone(
    id: string,
    userId: string,
    input: PrivacyZoneInput,
  ): Promise<PrivacyZone | undefined> {
    return this.database.query
      .updateTable('privacyZones')
      .set(input)
      .where(zone => zone.and({ id, userId }))
      .returning(ZONE_COLUMNS)
      .executeTakeFirst();
  }

  async deleteZone(id: string, userId: string): Promise<void> {
    await this.database.query
      .deleteFrom('privacyZones')
      .where(zone => zone.and({ id, userId }))
      .execute();
  }
}
