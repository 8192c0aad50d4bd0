import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;
const TEST_LOGIN_SUFFIX = '@hereabouts.test';

/** Patterns over paths relative to the project root. */
const FORBIDDEN_SOURCES = [
  /^(dev|e2e|test|server)\//,
  /(^|\/)node_modules\/react-native-web\//,
  /\.(test|spec)\.[jt]sx?$/,
  /(^|\/)__(tests|mocks)__\//,
];

export function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns one message for each reason why the bundle must not be released. */
export function listBundleProblems({
  projectRoot,
  sourcePaths,
  code,
  bytecodeBytes,
}) {
  const problems = sourcePaths
    .map(source =>
      path
        .relative(projectRoot, path.resolve(projectRoot, source))
        .replaceAll(path.sep, '/'),
    )
    .filter(source => FORBIDDEN_SOURCES.some(pattern => pattern.test(source)))
    .map(source => `the bundle contains ${source}`);
  if (code.includes(TEST_LOGIN_SUFFIX)) {
    problems.push(`the bundle contains a test login (${TEST_LOGIN_SUFFIX})`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    problems.push(
      `the bytecode is ${formatMegabytes(bytecodeBytes)}; the maximum is ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
    );
  }
  return problems;
}
