import fc from 'fast-check';

import type { EncodedRequest } from './encode-request.js';

const headerEntries = fc.constantFrom<[string, string]>(
  ['content-type', 'text/plain'],
  ['content-type', 'application/json'],
  ['content-type', 'application/json; charset=utf-7'],
  ['content-type', 'multipart/form-data'],
  ['content-type', 'multipart/form-data; boundary=other'],
  ['content-encoding', 'gzip'],
  ['content-encoding', 'unknown'],
  ['range', 'bytes=9999999999999999999999-'],
  ['range', 'bytes=5-1,-0'],
  ['x-forwarded-for', 'not an address'],
);

function mutateBody(body: Buffer): fc.Arbitrary<Buffer | undefined> {
  const text = body.toString('latin1');
  return fc.oneof(
    fc.nat(body.length).map(length => body.subarray(0, length)),
    fc.constantFrom(
      undefined,
      Buffer.from('[]'),
      Buffer.from('null'),
      Buffer.from(text.replace('Content-Disposition:', '\0'), 'latin1'),
      Buffer.from(text.replace('name="file"', 'name="other"'), 'latin1'),
    ),
  );
}

/** Damages the headers, the query string or the body of a valid request. */
export function mutateEncoding(
  request: EncodedRequest,
): fc.Arbitrary<EncodedRequest> {
  const mutations = [
    headerEntries.map(([name, value]) => ({
      ...request,
      headers: { ...request.headers, [name]: value },
    })),
    fc
      .constantFrom('&%', '&limit[a]=1', '&__proto__=1')
      .map(suffix => ({ ...request, path: request.path + suffix })),
  ];
  return request.body
    ? fc.oneof(...mutations, {
        arbitrary: mutateBody(request.body).map(body => ({ ...request, body })),
        weight: 3,
      })
    : fc.oneof(...mutations);
}
