import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { startTestServer } from '../test-server.js';
import { encodeComponent } from './encode-request.js';
import { texts } from './malformed-values.js';
import { resetRateLimits, ROUND_COUNT, sampleValues } from './sampling.js';
import { createScenario } from './scenario.js';

const INPUT_COUNT = 25 * ROUND_COUNT;
const MARKUP = '"><script>';

const server = await startTestServer();
const { ids, user } = await createScenario(server, {
  isEditor: false,
  hasStream: false,
});

/** What messengers, mail clients and copying make of a part of a link. */
const fragments = fc.oneof(
  texts.map(text => encodeComponent(text.slice(0, 200))),
  fc.constantFrom('.', ')', ',', '%', '%2', '%E0%A4', '%2F', '%00', '%20'),
  fc.constant(encodeURIComponent(MARKUP)),
);

const queries = fc
  .array(
    fc.tuple(
      fc.constantFrom('invite', 'invite[a]', 'utm_source', '__proto__'),
      fragments,
    ),
  )
  .map(entries => entries.map(entry => entry.join('=')).join('&'));

async function fetchPages(paths: string[]) {
  const pages = [];
  for (const path of paths) {
    await resetRateLimits(server);
    const { status, type, text } = await server.anonymous.get(path);
    pages.push({
      path,
      status,
      isPage: type === 'text/html' && !text.includes(MARKUP),
    });
  }
  return pages;
}

describe.each([
  ['/p/', ids.post],
  ['/e/', ids.event],
  ['/l/', ids.layer],
  ['/u/', user.handle],
])('a shared link under %s', (prefix, target) => {
  it('opens its page with any query', async () => {
    const paths = sampleValues(queries, prefix, INPUT_COUNT).map(
      query => `${prefix}${target}?${query}`,
    );
    const pages = await fetchPages(paths);
    expect(pages.filter(page => !page.isPage || page.status !== 200)).toEqual(
      [],
    );
  });

  it('opens a page with status 200 or 404 when its target is damaged', async () => {
    const targets = fc
      .tuple(fc.integer({ min: 1, max: target.length }), fragments)
      .map(([length, suffix]) => target.slice(0, length) + suffix);
    const paths = sampleValues(targets, prefix, INPUT_COUNT).map(
      damagedTarget => prefix + damagedTarget,
    );
    const pages = await fetchPages(paths);
    expect(
      pages.filter(page => !page.isPage || ![200, 404].includes(page.status)),
    ).toEqual([]);
  });
});
