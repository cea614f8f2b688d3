import type { FilePort } from '@friends/client/ports';

export const createFilePort = (_serverUrl: string): FilePort => ({});
