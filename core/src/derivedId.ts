import { v5 } from 'uuid';

// Stored ids depend on it.
const NAMESPACE = '5d0c7b1e-3f4a-4e8b-a6c2-91b7d3e05f48';

/** Every device works out the same id, so that what two people make offline is one row. */
export const derivedId = (...parts: string[]): string => v5(parts.join('/'), NAMESPACE);
