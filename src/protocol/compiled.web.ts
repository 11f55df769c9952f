import type * as z from 'zod/mini';

/** The page's content security policy allows no generated code. */
export const compiled = <Schema extends z.ZodMiniType>(schema: Schema): Schema => schema;
