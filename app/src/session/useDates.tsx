import { MINUTE } from '@friends/core/time/durations';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { type Dates, datesFor } from '../wording/dates';
import { useDevice, useProvided } from './contexts';

const DatesContext = createContext<Dates | null>(null);

/** The time, and words for other times. It moves on each minute, so "Tomorrow" turns into "Today". */
export const useDates = (): Dates => useProvided(DatesContext);

export function DatesProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const { clock } = device.ports;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => clock.after(MINUTE - (now % MINUTE), () => setNow(clock.now())), [clock, now]);
  useEffect(() => device.onWake(() => setNow(clock.now())), [clock, device]);
  const dates = useMemo(() => datesFor(device.locale.languageTag, device.locale.zone(), now), [device, now]);
  return <DatesContext value={dates}>{children}</DatesContext>;
}
