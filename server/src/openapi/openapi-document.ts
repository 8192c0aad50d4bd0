import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  SwaggerModule,
} from '@nestjs/swagger';
import { z } from 'zod';

const CONVERSION_OPTIONS: z.core.ToJSONSchemaParams = {
  target: 'openapi-3.0',
  io: 'input',
  override: ({ jsonSchema }) => {
    // `format` says the same as the long pattern that Zod emits beside it.
    if (jsonSchema.format) {
      delete jsonSchema.pattern;
    }
  },
};

const getComponentUri = (id: string) => `#/components/schemas/${id}`;

function convertRouteSchema(schema: z.ZodType) {
  const id = schema.meta()?.id;
  if (id) {
    return { schema: { $ref: getComponentUri(id) } };
  }
  const jsonSchema = z.toJSONSchema(schema, CONVERSION_OPTIONS);
  delete jsonSchema.definitions;
  return { schema: jsonSchema };
}

/** Converts every schema that has an `id`, including socket payloads, which no route refers to. */
function convertNamedSchemas(): Record<string, object> {
  const { schemas } = z.toJSONSchema(z.globalRegistry, {
    ...CONVERSION_OPTIONS,
    uri: getComponentUri,
  });
  const entries = Object.entries(schemas);
  for (const [, schema] of entries) {
    delete schema.$id;
  }
  return Object.fromEntries(
    entries.toSorted(([first], [second]) => first.localeCompare(second, 'en')),
  );
}

export function buildOpenApiDocument(app: INestApplication): OpenAPIObject {
  const baseDocument = new DocumentBuilder()
    .setTitle('Hereabouts API')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addGlobalResponse({
      status: 'default',
      description: 'A refusal or a failure.',
      schema: { $ref: getComponentUri('ErrorBody') },
    })
    .build();
  const document = SwaggerModule.createDocument(app, baseDocument, {
    standardSchemaConverter: schema => convertRouteSchema(schema as z.ZodType),
  });
  return {
    ...document,
    components: { ...document.components, schemas: convertNamedSchemas() },
  };
}
