import * as z from 'zod';

/** A document id from a client. It cannot contain a slash or match Firestore's reserved `__name__` form. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'This link is not valid');
