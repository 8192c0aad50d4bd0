import { Injectable } from '@nestjs/common';

import { ApiError } from '../../errors/api-error.js';
import { BoundariesRepository } from './boundaries.repository.js';
import type { BoundaryInput } from './boundary.schemas.js';
import { unwrapBoundary } from './unwrap-boundary.js';

@Injectable()
export class BoundariesService {
  constructor(private readonly repository: BoundariesRepository) {}

  /** Returns the geometry to store for `boundary`, or throws the reason that it is unusable. */
  async buildGeometry(boundary: BoundaryInput): Promise<string> {
    const polygons = unwrapBoundary(boundary);
    const reason = await this.repository.findInvalidityReason(polygons);
    if (reason !== undefined) {
      throw new ApiError(
        /self-intersection/i.test(reason)
          ? 'boundary_self_intersecting'
          : 'boundary_invalid',
        `boundary is invalid: ${reason}`,
      );
    }
    return this.repository.mergePolygons(polygons);
  }
}
