import * as z from 'zod/mini';

const known = new WeakMap<z.ZodMiniType, z.ZodMiniType>();

/** For a schema that checks records by the thousand: zod writes it out as one function, on its first use. */
export function compiled<Schema extends z.ZodMiniType>(schema: Schema): Schema {
  if (!known.has(schema)) known.set(schema, z.compile(schema));
  return known.get(schema) as Schema;
}
