import type { PersonId } from '@friends/core/ids';
import type { PushTarget } from '@friends/core/notifications/endpoints';

export interface NotificationTables {
  push_targets: { device: string; person: PersonId; address: string; target: PushTarget };
}
