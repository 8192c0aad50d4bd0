import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listBundleProblems } from './bundleChecks.mjs';

const cleanBundle = {
  projectRoot: '/dev/app',
  sourcePaths: [
    '__prelude__',
    '/dev/app/src/api/client.ts',
    '/dev/app/node_modules/library/dev/index.js',
  ],
  code: 'render()',
  bytecodeBytes: 7_000_000,
};

test('a clean bundle at the size limit has no problems', () => {
  assert.deepEqual(listBundleProblems(cleanBundle), []);
});

for (const source of [
  'dev/fakes/FakeGeolocation.ts',
  'node_modules/react-native-web/dist/index.js',
  'src/api/client.test.ts',
]) {
  test(`a bundle with ${source} is refused`, () => {
    const sourcePaths = [`/dev/app/${source}`];
    assert.deepEqual(listBundleProblems({ ...cleanBundle, sourcePaths }), [
      `the bundle contains ${source}`,
    ]);
  });
}

test('a bundle with a test login is refused', () => {
  const code = 'signIn("ada@hereabouts.test")';
  assert.match(listBundleProblems({ ...cleanBundle, code })[0], /test login/);
});

test('bytecode over the limit is refused', () => {
  const problems = listBundleProblems({
    ...cleanBundle,
    bytecodeBytes: 7_100_000,
  });
  assert.deepEqual(problems, [
    'the bytecode is 7.10 MB; the maximum is 7.00 MB',
  ]);
});
