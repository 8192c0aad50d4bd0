import { createHmac, timingSafeEqual } from 'node:crypto';

import { Inject, Injectable } from '@nestjs/common';

import { CONFIG, type Config } from '../config/config.js';

const SIGNATURE_BYTE_COUNT = 16;

/** Signs values with the server's secret. `purpose` keeps a signature from being valid elsewhere. */
@Injectable()
export class Signer {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** Returns a URL-safe signature. */
  sign(purpose: string, values: (string | number)[]): string {
    return createHmac('sha256', this.config.SIGNING_SECRET)
      .update(JSON.stringify([purpose, ...values]))
      .digest()
      .toString('base64url', 0, SIGNATURE_BYTE_COUNT);
  }

  verify(
    purpose: string,
    values: (string | number)[],
    signature: string,
  ): boolean {
    const expected = Buffer.from(this.sign(purpose, values));
    const actual = Buffer.from(signature);
    return (
      actual.length === expected.length && timingSafeEqual(actual, expected)
    );
  }
}
