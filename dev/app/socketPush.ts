import { type ButtonPorts, type Press, pressButton } from '@friends/app/src/device/push/pressButton';
import type { PushListener, PushServices } from '@friends/app/src/device/push/services';
import { addTo, type ShownAlert } from '@friends/app/src/device/push/shownAlert';
import type { Alert } from '@friends/core/notifications/alert';
import { SOCKET_PATH } from '@friends/core/sync/wire';
import { type ReadonlySignal, signal } from '@preact/signals-core';

/** In `localStorage` once this browser has been asked. */
const TOKEN = 'devPushToken';
const REDIAL_MS = 2000;

export interface SocketPush extends PushServices {
  tray: ReadonlySignal<ShownAlert[]>;
  tap(alert: Alert): void;
  press(press: Press): Promise<void>;
}

/** Stands in for a push service and the system's notifications. It hears the dev server on a socket of its own. */
export function createSocketPush(ports: ButtonPorts & { newId(): string }): SocketPush {
  const tray = signal<ShownAlert[]>([]);
  let listener: PushListener | undefined;

  function show(alert: Alert): void {
    const before = tray.value.find((shown) => shown.alert.tag === alert.tag);
    tray.value = [addTo(before, alert), ...tray.value.filter((shown) => shown !== before)];
  }

  function clear(tag?: string): void {
    tray.value = tray.value.filter(({ alert }) => tag && alert.tag !== tag);
  }

  function hear(): () => void {
    const socket = ports.network.connect(SOCKET_PATH, null, {
      onOpen() {},
      onMessage(text) {
        const message: { type: string; alert: Alert } = JSON.parse(text);
        if (message.type === 'x-alert') show(message.alert);
      },
      onClose: () => (stop &&= ports.clock.after(REDIAL_MS, () => (stop = hear()))),
    });
    let stop: (() => void) | undefined = () => socket.close();
    return () => {
      stop?.();
      stop = undefined;
    };
  }

  return {
    tray,
    permission: async () => (localStorage.getItem(TOKEN) ? 'granted' : 'unasked'),
    async ask() {
      localStorage.setItem(TOKEN, localStorage.getItem(TOKEN) ?? ports.newId());
      return 'granted';
    },
    subscribe: async () => ({
      service: 'expo',
      platform: 'android',
      token: `ExpoPushToken[${localStorage.getItem(TOKEN)}]`,
    }),
    listen(given) {
      listener = given;
      return hear();
    },
    clear: async (tag) => clear(tag),
    tap({ tag, path }) {
      clear(tag);
      listener?.onOpen(path);
    },
    async press(press) {
      clear(press.alert.tag);
      const failure = await pressButton(ports, press);
      listener?.onQueued();
      if (failure) show(failure);
    },
  };
}
