import { reviewUploadsEndpoint } from '@friends/core/files/uploads';
import type { PersonId } from '@friends/core/ids';
import { signOutEndpoint } from '@friends/core/signIn/endpoints';
import type { FileId } from '@friends/core/sync/files';
import { SECOND } from '@friends/core/time/durations';
import { createCall } from './call';
import type { ClientPorts } from './ports';
import { UNTOLD_SIGN_OUT_KEY } from './storeKeys';

const RETRY_MS = 10 * SECOND;

/** A sign-out that the server has yet to hear of. Until then, the token stays in the vault or the cookie. */
export interface UntoldSignOut {
  personId: PersonId;
  /** Uploads that will never finish, so that nobody is left waiting for them. */
  abandoned: FileId[];
}

/** Tells the server of a sign-out, and keeps trying until it has heard. */
export class Revoker {
  private telling: Promise<boolean> | undefined;
  private cancelRetry: (() => void) | undefined;
  private isClosed = false;

  constructor(private readonly ports: ClientPorts) {}

  async untold(): Promise<UntoldSignOut | undefined> {
    const stored = await this.ports.store.transact((tx) => tx.get(UNTOLD_SIGN_OUT_KEY));
    return stored ? JSON.parse(stored) : undefined;
  }

  /** Resolves with whether nothing is left to tell. One at a time: a late answer would clear a newer cookie. */
  async tell(known?: UntoldSignOut): Promise<boolean> {
    const untold = known ?? (await this.untold());
    if (!untold) return true;
    const isTold = await (this.telling ??= this.revoke(untold)
      .catch(() => false)
      .finally(() => (this.telling = undefined)));
    this.cancelRetry?.();
    if (!isTold && !this.isClosed)
      this.cancelRetry = this.ports.clock.after(RETRY_MS, () => void this.tell().catch(() => {}));
    return isTold;
  }

  close(): void {
    this.isClosed = true;
    this.cancelRetry?.();
  }

  private async revoke({ personId, abandoned }: UntoldSignOut): Promise<boolean> {
    const { network, vault, store } = this.ports;
    const call = createCall(network, { personId, token: (await vault?.read()) ?? null });
    if (abandoned.length > 0) await call(reviewUploadsEndpoint, { abandoned, asked: [] });
    if (!(await call(signOutEndpoint, {})).ok) return false;
    await vault?.write(null);
    await store.transact((tx) => tx.delete(UNTOLD_SIGN_OUT_KEY));
    return true;
  }
}
