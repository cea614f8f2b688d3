import { getOrCreate, groupBy } from '@friends/core/collections';
import { HEARTBEAT_MS, type LiveValues } from '@friends/core/sync/wire';
import type { Engine, LiveScope, Shown } from './Engine';
import type { Sockets } from './Sockets';

/** Carries the id of a person whose live value may have changed, to every process and the sender too. */
export const LIVE_CHANNEL = 'live';

/** Keeps connected people's live values up to date. It sends only differences, so silence tells nothing. */
export class LiveRelay {
  /** By viewer and subject, as JSON. */
  private readonly told = new Map<string, Map<string, string>>();
  /** The same pairs by subject, so that one person's move costs no more than their audience. */
  private readonly audiences = new Map<string, Set<string>>();
  private readonly timers = new Map<string, { at: number; cancel: () => void }>();
  private due = nothingDue();
  private reviewing: Promise<void> | undefined;

  constructor(
    private readonly engine: Engine,
    private readonly sockets: Sockets,
  ) {}

  /** For a new socket, which gets everything. */
  welcome(viewer: string): void {
    this.due.viewers.add(viewer);
    this.due.newcomers.add(viewer);
    this.reviewing ??= this.reviewDue();
  }

  review(subject: string): void {
    this.due.subjects.add(subject);
    this.reviewing ??= this.reviewDue();
  }

  /** Makes up for a lost notification. */
  reviewAll(): void {
    for (const [viewer, told] of this.told)
      if (!this.sockets.has(viewer)) for (const subject of told.keys()) this.note(viewer, subject, null);
    for (const viewer of this.sockets.people()) this.due.viewers.add(viewer);
    if (this.due.viewers.size > 0) this.reviewing ??= this.reviewDue();
  }

  /** For a device without a socket. */
  async valuesFor(viewer: string): Promise<LiveValues> {
    return valuesOf(await this.ask({ viewers: [viewer], subjects: [], isWatching: () => true }));
  }

  async close(): Promise<void> {
    await this.reviewing;
    for (const { cancel } of this.timers.values()) cancel();
  }

  /** What can't be checked is withdrawn. */
  private async ask(scope: LiveScope): Promise<Shown[]> {
    const shown = await this.engine
      .liveSource?.(scope)
      .catch((err: unknown) => this.engine.log.warn({ err }, 'Live values were not read'));
    return shown ?? [];
  }

  /** One review at a time, so that an older value never overtakes its withdrawal. */
  private async reviewDue(): Promise<void> {
    while (this.due.viewers.size + this.due.subjects.size > 0) {
      const { due } = this;
      this.due = nothingDue();
      const [viewers, subjects] = [[...due.viewers], [...due.subjects]];
      const shown = await this.ask({ viewers, subjects, isWatching: (person) => this.sockets.has(person) });
      for (const each of shown) this.reviewInTime(each);

      const byViewer = groupBy(shown, ({ viewer }) => viewer);
      const earlier = subjects.flatMap((subject) => [...(this.audiences.get(subject) ?? [])]);
      for (const viewer of new Set([...viewers, ...byViewer.keys(), ...earlier])) {
        const withdrawn = [...(this.told.get(viewer)?.keys() ?? [])]
          .filter((subject) => due.viewers.has(viewer) || due.subjects.has(subject))
          .map((subject) => [subject, null]);
        const values = { ...Object.fromEntries(withdrawn), ...valuesOf(byViewer.get(viewer) ?? []) };
        this.tell(viewer, values, due.newcomers.has(viewer));
      }
    }
    this.reviewing = undefined;
  }

  private tell(viewer: string, values: LiveValues, isWhole: boolean): void {
    const entries = Object.entries(values);
    const changed = entries.filter(([subject, value]) => this.note(viewer, subject, value));
    const news = isWhole ? entries.filter(([, value]) => value) : changed;
    if (isWhole || news.length > 0)
      this.sockets.tell([viewer], { type: 'live', isWhole, values: Object.fromEntries(news) });
  }

  /** Returns whether it is news to the viewer. */
  private note(viewer: string, subject: string, value: object | null): boolean {
    const told = getOrCreate(this.told, viewer, () => new Map());
    const audience = getOrCreate(this.audiences, subject, () => new Set());
    const text = JSON.stringify(value);
    const isNews = text !== told.get(subject);
    if (value) {
      told.set(subject, text);
      audience.add(viewer);
    } else {
      told.delete(subject);
      audience.delete(viewer);
      if (told.size === 0) this.told.delete(viewer);
      if (audience.size === 0) this.audiences.delete(subject);
    }
    return isNews;
  }

  /** What lies further ahead gets its timer at a later heartbeat. */
  private reviewInTime({ subject, until }: Shown): void {
    const { clock } = this.engine;
    const timer = this.timers.get(subject);
    if (until >= (timer?.at ?? clock.now() + 2 * HEARTBEAT_MS)) return;
    timer?.cancel();
    const cancel = clock.after(Math.max(until - clock.now(), 0), () => {
      this.timers.delete(subject);
      this.review(subject);
    });
    this.timers.set(subject, { at: until, cancel });
  }
}

const nothingDue = (): Record<'viewers' | 'newcomers' | 'subjects', Set<string>> => ({
  viewers: new Set(),
  newcomers: new Set(),
  subjects: new Set(),
});

const valuesOf = (shown: readonly Shown[]): LiveValues =>
  Object.fromEntries(shown.map(({ subject, value }) => [subject, value]));
