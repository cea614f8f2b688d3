import { Temporal } from 'temporal-polyfill';

export const dayFromNow = (days: number): string => Temporal.Now.plainDateISO().add({ days }).toString();
