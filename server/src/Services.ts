import type { Kysely } from 'kysely';
import type { Tables } from './database/tables';
import type { Settings } from './settings';
import type { Devices } from './signIn/devices';
import type { Committer } from './sync/Committer';
import type { Engine } from './sync/Engine';

/** What a feature's routes and jobs are built from. */
export interface Services {
  settings: Settings;
  db: Kysely<Tables>;
  devices: Devices;
  engine: Engine;
  committer: Committer;
}
