import { z } from 'zod';

/** Lower-cased, so that it equals the form that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();

/** The path parameters of a route with one `:id`. */
export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;

/** A time in a response. Map a `Date` with `toISOString`. */
export const timestampSchema = z.iso.datetime();

/** A time in a request, with any UTC offset. */
export const dateInputSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text))
  .pipe(z.date().min(new Date('1970-01-01')).max(new Date('3000-01-01')));

export const visibilitySchema = z
  .enum(['public', 'followers', 'private'])
  .meta({ id: 'Visibility' });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export interface Coordinate {
  lat: number;
  lng: number;
}

/** Parses a query parameter as a number. Unlike `z.coerce`, it refuses an empty value. */
export function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() ? Number(value) : value,
    schema,
  );
}

export const queryBooleanSchema = z.preprocess(
  value => (value === 'true' ? true : value === 'false' ? false : value),
  z.boolean(),
);

export const coordinateQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});
