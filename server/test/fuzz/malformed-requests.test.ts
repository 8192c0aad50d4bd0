import { describe, expect, it } from 'vitest';

import { startTestServer } from '../test-server.js';
import { type Route, ROUTES } from './api-operations.js';
import { type Exchange, RouteFuzzer } from './route-fuzzer.js';
import { ROUND_COUNT } from './sampling.js';
import { createScenario, type Scenario } from './scenario.js';

type Role = 'member' | 'editor';

const ROLES: Role[] = ['member', 'editor'];
/** A service may refuse a valid request by its rules, but not as malformed or unknown. */
const STATUSES_BEFORE_SERVICE = [400, 401, 404];

const server = await startTestServer();
const readOnlyScenarios = new Map<Role, Scenario>();
for (const role of ROLES) {
  const options = { isEditor: role === 'editor', hasStream: true };
  readOnlyScenarios.set(role, await createScenario(server, options));
}

async function createFuzzer(route: Route, role: Role): Promise<RouteFuzzer> {
  const scenario =
    route.method === 'GET'
      ? readOnlyScenarios.get(role)
      : await createScenario(server, {
          isEditor: role === 'editor',
          hasStream: route.path.startsWith('/live/'),
        });
  return new RouteFuzzer(scenario, route, role);
}

/** Each round mutates every field of a route once, and its encoding once. */
async function fuzzRoute(route: Route, role: Role): Promise<Exchange[]> {
  const fuzzer = await createFuzzer(route, role);
  const exchanges: Exchange[] = [];
  for (let round = 0; round < ROUND_COUNT; round++) {
    for (const field of route.fields) {
      exchanges.push(await fuzzer.sendMalformedField(field));
    }
    exchanges.push(await fuzzer.sendMalformedEncoding());
  }
  return exchanges;
}

describe.each(ROUTES.map(route => [route.name, route] as const))(
  '%s',
  (_name, route) => {
    // A failure here means that valid-values.ts needs a value for a new field or path.
    it('passes the unmutated request to its service', async () => {
      const fuzzer = await createFuzzer(route, 'editor');
      const { status, summary } = await fuzzer.sendValidRequest();
      expect(STATUSES_BEFORE_SERVICE, summary).not.toContain(status);
    });

    it.each(ROLES)(
      'answers no malformed request of the %s with 5xx',
      async role => {
        const exchanges = await fuzzRoute(route, role);
        expect(exchanges.filter(({ status }) => status >= 500)).toEqual([]);
      },
    );
  },
);
