import { convertPathToUri, convertUriToPath } from './fileUris';

test('a path with reserved characters survives the round trip through a URI', () => {
  const path = '/Application Support/100% #1?.jpg';
  expect(convertUriToPath(convertPathToUri(path))).toBe(path);
});

test('a plain path is not decoded', () => {
  expect(convertUriToPath('/tmp/100%.jpg')).toBe('/tmp/100%.jpg');
});
