import { z } from 'zod';

// Lower case only: PostgreSQL reads both cases as one id, while JavaScript would see two.
export const Uuid = z.string().regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

/** Anyone who can be named: an account holder, a child or a placeholder. */
export const PersonId = Uuid.brand<'PersonId'>();
export type PersonId = z.infer<typeof PersonId>;
