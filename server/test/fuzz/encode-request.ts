import type { Field, Route } from './api-operations.js';

export type FieldValues = Map<Field, unknown>;

export interface EncodedRequest {
  path: string;
  headers: Record<string, string>;
  body?: Buffer;
}

/** The UTF-8 bytes of a lone surrogate, which `encodeURIComponent` refuses to produce. */
const ENCODED_SURROGATE = '%ED%A0%80';

function formatValue(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : JSON.stringify(value ?? null);
}

export function encodeComponent(value: unknown): string {
  const text = formatValue(value);
  return text.isWellFormed() ? encodeURIComponent(text) : ENCODED_SURROGATE;
}

function listEntries(values: FieldValues, location: Field['location']) {
  return [...values]
    .filter(([field]) => field.location === location)
    .map(([field, value]) => [field.name, value] as const);
}

/** An array becomes a repeated name, and undefined an absent one. */
function listRepeatedEntries(values: FieldValues, location: Field['location']) {
  return listEntries(values, location).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter(item => item !== undefined)
      .map(item => [name, item] as const),
  );
}

function encodePath(route: Route, values: FieldValues): string {
  const parameters = new Map(listEntries(values, 'path'));
  const path = route.path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeComponent(parameters.get(name)),
  );
  const query = listRepeatedEntries(values, 'query').map(
    ([name, value]) => `${name}=${encodeComponent(value)}`,
  );
  return `${path}?${query.join('&')}`;
}

function encodeForm(values: FieldValues): FormData {
  const form = new FormData();
  for (const [name, value] of listRepeatedEntries(values, 'multipart')) {
    form.append(
      name,
      Buffer.isBuffer(value) ? new Blob([value]) : formatValue(value),
    );
  }
  return form;
}

export async function encodeRequest(
  route: Route,
  values: FieldValues,
): Promise<EncodedRequest> {
  const path = encodePath(route, values);
  if (route.method === 'GET') {
    return { path, headers: {} };
  }
  const content = route.fields.some(field => field.location === 'multipart')
    ? new Response(encodeForm(values))
    : Response.json(Object.fromEntries(listEntries(values, 'json')));
  return {
    path,
    headers: Object.fromEntries(content.headers),
    body: Buffer.from(await content.arrayBuffer()),
  };
}
