import type { Call, Session } from '@friends/client/types';
import { pushTargetEndpoint } from '@friends/core/notifications/endpoints';
import { computed, signal } from '@preact/signals-core';
import pLimit from 'p-limit';
import type { PushPermission, PushServices } from '../../device/push/services';

/** `on` or `off`, once the person has answered. */
const CHOICE = 'alerts';
/** Set while the server may hold a target for this device. */
const REGISTERED = 'alertsRegistered';

/** `unreached`: switched on, but the server or the push service has not confirmed it yet. */
export type DeviceAlertState =
  | 'checking'
  | 'unsupported'
  | 'needsInstall'
  | 'blocked'
  | 'off'
  | 'on'
  | 'unreached';

/** Whether this device gets alerts, and keeping the server in step with that. */
export class DeviceAlerts {
  private readonly permission = signal<PushPermission | undefined>(undefined);
  private readonly hasFailed = signal(false);
  private readonly inTurn = pLimit(1);
  /** What the server has confirmed since the app started. */
  private told: boolean | undefined;

  private readonly isWanted = computed(
    () => this.permission.value === 'granted' && this.session.local.get(CHOICE) !== 'off',
  );

  readonly state = computed((): DeviceAlertState => {
    const permission = this.permission.value;
    if (!this.push) return 'unsupported';
    if (this.isWanted.value) return this.hasFailed.value ? 'unreached' : 'on';
    return permission === 'granted' || permission === 'unasked' ? 'off' : (permission ?? 'checking');
  });

  readonly isWorthOffering = computed(
    () => ['off', 'needsInstall'].includes(this.state.value) && !this.session.local.get(CHOICE),
  );

  constructor(
    private readonly push: PushServices | undefined,
    private readonly session: Session,
    private readonly call: Call,
  ) {}

  async turnOn(): Promise<void> {
    this.permission.value = await this.push?.ask();
    void this.session.local.set(CHOICE, 'on');
    await this.tellServer();
  }

  async turnOff(): Promise<void> {
    void this.session.local.set(CHOICE, 'off');
    await this.tellServer();
  }

  /** The person may have changed the permission elsewhere, and a try that failed may work now. */
  async check(): Promise<void> {
    this.permission.value = await this.push?.permission();
    await this.tellServer();
  }

  async renew(): Promise<void> {
    await this.inTurn(() => (this.told = undefined));
    await this.check();
  }

  private tellServer(): Promise<void> {
    return this.inTurn(async () => {
      const isWanted = this.isWanted.peek();
      if (isWanted === this.told) return;
      const isTold = await this.register(isWanted).catch(() => false);
      this.told = isTold ? isWanted : undefined;
      this.hasFailed.value = !isTold;
    });
  }

  private async register(isWanted: boolean): Promise<boolean> {
    const { local } = this.session;
    if (!this.push || (!isWanted && !local.get(REGISTERED))) return true;
    const target = isWanted ? await this.push.subscribe(this.call) : null;
    if (target) await local.set(REGISTERED, 'yes');
    const { ok } = await this.call(pushTargetEndpoint, { target });
    if (ok && !target) await Promise.all([local.set(REGISTERED, undefined), this.push.unsubscribe?.()]);
    return ok;
  }
}
