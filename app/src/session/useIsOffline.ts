import { useLive } from './useLive';

export const useIsOffline = (): boolean => useLive(({ connection }) => connection.value === 'offline', []);
