import { readFileSync } from 'node:fs';

/** The part of an OpenAPI 3.0 schema that requests are generated from. */
export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  format?: string;
  description?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

export interface Field {
  name: string;
  location: 'path' | 'query' | 'json' | 'multipart';
  isRequired: boolean;
  schema: Schema;
}

export interface Route {
  /** For example `GET /posts/{id}`. */
  name: string;
  method: string;
  path: string;
  fields: Field[];
}

/** An event that a client emits, with the schema of its payload. */
export interface SocketEvent {
  name: string;
  schema: Schema;
}

interface Operation {
  parameters?: {
    name: string;
    in: 'path' | 'query';
    required?: boolean;
    schema: Schema;
  }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const document = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
) as {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
};

export function resolveSchema(schema: Schema): Schema {
  const componentName = schema.$ref?.split('/').at(-1) ?? '';
  const target =
    document.components.schemas[componentName] ?? schema.allOf?.[0];
  return target ? resolveSchema(target) : schema;
}

function listFields({ parameters = [], requestBody }: Operation): Field[] {
  const parameterFields = parameters.map(parameter => ({
    name: parameter.name,
    location: parameter.in,
    // Without its `token`, a file route answers 404.
    isRequired: parameter.required === true || parameter.name === 'token',
    schema: resolveSchema(parameter.schema),
  }));
  const bodyFields = Object.entries(requestBody?.content ?? {}).flatMap(
    ([contentType, content]) => {
      const { properties = {}, required = [] } = resolveSchema(content.schema);
      return Object.entries(properties).map(([name, schema]): Field => ({
        name,
        location: contentType === 'application/json' ? 'json' : 'multipart',
        isRequired: required.includes(name),
        schema: resolveSchema(schema),
      }));
    },
  );
  return [...parameterFields, ...bodyFields];
}

export const ROUTES: Route[] = Object.entries(document.paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(([key, operation]) => {
      const method = key.toUpperCase();
      const fields = listFields(operation);
      return { name: `${method} ${path}`, method, path, fields };
    }),
);

/** A payload's description names its events: "Sent with `chat:join` and `chat:leave`." */
export const SOCKET_EVENTS: SocketEvent[] = Object.values(
  document.components.schemas,
).flatMap(schema => {
  const sentence = /^Sent with [^.]+/.exec(schema.description ?? '')?.[0];
  return (sentence?.match(/\w+:\w+/g) ?? []).map(name => ({ name, schema }));
});
