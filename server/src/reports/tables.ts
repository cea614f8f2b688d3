import type { PersonId } from '@friends/core/ids';
import type { ReportReason, ReportSubject } from '@friends/core/reports/endpoints';
import type { GeneratedAlways } from 'kysely';

export interface ReportTables {
  /** The open ones. Closing a report deletes it. */
  reports: {
    number: GeneratedAlways<number>;
    /** From the reporter's device. */
    id: string;
    reporter: PersonId;
    reported: PersonId;
    subject: ReportSubject['type'];
    reason: ReportReason;
    made_at: Date;
    /** All that people typed, encrypted under the key in `wrapped`. */
    sealed: Buffer;
    wrapped: string;
  };
}
