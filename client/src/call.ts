import { type ApiError, PERSON_PARAMETER } from '@friends/core/api/endpoint';
import type { PersonId } from '@friends/core/ids';
import type { Network } from './ports';
import type { Call, Ending } from './types';

export interface Credentials {
  personId: PersonId;
  /** Null in a browser, which sends its cookie. */
  token: string | null;
}

export const pathAs = (path: string, { personId }: Credentials): string =>
  `${path}${path.includes('?') ? '&' : '?'}${PERSON_PARAMETER}=${personId}`;

export const headersFor = (token: string | null): Record<string, string> =>
  token === null ? {} : { authorization: `Bearer ${token}` };

export function createCall(
  network: Network,
  credentials: Credentials | null,
  onSignedOut?: (ending: Ending) => void,
): Call {
  return async (endpoint, input) => {
    const path = credentials ? pathAs(endpoint.path, credentials) : endpoint.path;
    const response = await network.post(path, input, credentials?.token ?? null).catch(() => undefined);
    if (response?.status === 200)
      return { ok: true, value: response.body as NonNullable<typeof endpoint.answer> };
    const error = (response?.body as { error?: ApiError } | null | undefined)?.error ?? 'unavailable';
    if (error === 'signed_out') onSignedOut?.('revoked');
    if (error === 'account_deleted') onSignedOut?.('deleted');
    return { ok: false, error };
  };
}
