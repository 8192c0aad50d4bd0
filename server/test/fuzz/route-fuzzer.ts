import fc from 'fast-check';

import type { Field, Route } from './api-operations.js';
import {
  type EncodedRequest,
  encodeRequest,
  type FieldValues,
} from './encode-request.js';
import { mutateEncoding } from './malformed-encodings.js';
import { mutateValue } from './malformed-values.js';
import { resetRateLimits, sampleValues } from './sampling.js';
import type { Scenario } from './scenario.js';
import { buildValidValue } from './valid-values.js';

const MAX_REPORTED_LENGTH = 400;

export interface Exchange {
  status: number;
  /** The start of the request and of the response, for a failure message. */
  summary: string;
}

/** Sends one route's requests as the scenario's user. The same `key` gives the same mutations. */
export class RouteFuzzer {
  private sampleCount = 0;

  constructor(
    private readonly scenario: Scenario,
    private readonly route: Route,
    private readonly key: string,
  ) {}

  async sendValidRequest(): Promise<Exchange> {
    const values = await this.buildValues(field => field.isRequired);
    return this.sendRequest(await encodeRequest(this.route, values));
  }

  /** Mutates `target`, in a request with a random subset of the other optional fields. */
  async sendMalformedField(target: Field): Promise<Exchange> {
    const values = await this.buildValues(
      field =>
        field.isRequired || field === target || this.sampleValue(fc.nat(3)) < 1,
    );
    const realIds = Object.values(this.scenario.ids);
    const { name, schema } = target;
    const mutations = mutateValue(name, schema, values.get(target), realIds);
    values.set(target, this.sampleValue(mutations));
    return this.sendRequest(await encodeRequest(this.route, values));
  }

  async sendMalformedEncoding(): Promise<Exchange> {
    const values = await this.buildValues(field => field.isRequired);
    const request = await encodeRequest(this.route, values);
    return this.sendRequest(this.sampleValue(mutateEncoding(request)));
  }

  private sampleValue<Value>(arbitrary: fc.Arbitrary<Value>): Value {
    const key = [this.key, this.route.name, this.sampleCount++].join();
    return sampleValues(arbitrary, key, 1)[0] as Value;
  }

  private async buildValues(
    isIncluded: (field: Field) => boolean,
  ): Promise<FieldValues> {
    const values: FieldValues = new Map();
    for (const field of this.route.fields.filter(isIncluded)) {
      values.set(
        field,
        await buildValidValue(this.scenario, this.route, field),
      );
    }
    return values;
  }

  private async sendRequest(request: EncodedRequest): Promise<Exchange> {
    const { server, user } = this.scenario;
    const { path, headers, body } = request;
    await resetRateLimits(server);
    const response = await fetch(server.url + path, {
      method: this.route.method,
      headers: { ...headers, authorization: `Bearer ${user.token}` },
      body,
    });
    const parts = [path, JSON.stringify(headers), body, await response.text()];
    return {
      status: response.status,
      summary: parts
        .map(part => String(part ?? '').slice(0, MAX_REPORTED_LENGTH))
        .join(' | '),
    };
  }
}
