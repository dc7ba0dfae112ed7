import { z } from 'zod';

// Reply schemas describe the API and are checked by tests. The server never spends time on them.

export const { object, array: listOf, enum: oneOf } = z;
export const text = z.string();
export const whole = z.number().int();
export const amount = z.number();
export const yesOrNo = z.boolean();
export const time = text.meta({ format: 'date-time' });
export const day = text.meta({ format: 'date' });
export const anything = z.unknown();

/** The shapes that the OpenAPI file names and refers to. */
export const components = new Map();

export function named(id, shape) {
  const schema = object(shape);
  components.set(id, schema);
  return schema;
}

const each = (shape, change) =>
  Object.fromEntries(Object.entries(shape).map(([name, schema]) => [name, change(schema)]));

export const orNull = shape => each(shape, schema => schema.nullable());
export const orAbsent = shape => each(shape, schema => schema.optional());

export const itemsOf = item => object({ items: listOf(item) });

/** A reply is a schema, the media types of a file, or this. */
export const NOTHING = null;
export const PDF = ['application/pdf'];
export const ZIP = ['application/zip'];
