import type { Client, Session } from '@friends/client/types';
import { type Context, createContext, use } from 'react';
import type { DeviceServices } from '../device/services';

export const DeviceContext = createContext<DeviceServices | null>(null);
export const ClientContext = createContext<Client | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('A hook was used outside its provider.');
  return value;
}

export const useDevice = (): DeviceServices => useProvided(DeviceContext);
export const useClient = (): Client => useProvided(ClientContext);
/** Only behind sign-in. */
export const useSession = (): Session => useProvided(SessionContext);
