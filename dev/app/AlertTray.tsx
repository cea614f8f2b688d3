import { bodyOf } from '@friends/app/src/device/push/shownAlert';
import { useSignal } from '@friends/app/src/session/useLive';
import { type Alert, type AlertButton, BUTTON_SETS } from '@friends/core/notifications/alert';
import { type ReactNode, useState } from 'react';
import type { SocketPush } from './socketPush';

const SHOWN = 2;

const STYLE = `
  .tray { position: fixed; top: 8px; right: 8px; z-index: 1; display: grid; gap: 8px; width: min(374px, 100% - 16px);
    font: 14px/1.35 system-ui; color: #fff; color-scheme: dark }
  .tray article { display: grid; grid-template-columns: 1fr 44px; align-items: start; border-radius: 16px;
    background: #33363d; box-shadow: 0 4px 20px #0005 }
  .tray button, .tray input { min-width: 0; min-height: 44px; box-sizing: border-box; padding: 10px 14px; border: 0;
    background: none; font: inherit; color: inherit; text-align: start; white-space: pre-line; overflow-wrap: anywhere }
  .tray button { cursor: pointer; flex: none }
  .tray b { display: block }
  .tray form { grid-column: span 2; display: flex; padding: 0 0 8px 8px }
  .tray input { flex: 1; border-radius: 12px; background: #0005 }
`;

/** Draws what the system would, above the app. */
export function AlertTray({ push }: { push: SocketPush }): ReactNode {
  const shown = useSignal(push.tray).slice(0, SHOWN);
  return (
    <aside className="tray" aria-label="Development notifications" aria-live="polite">
      <style>{STYLE}</style>
      {shown.map(({ alert, lines }) => (
        <article key={alert.tag}>
          <button onClick={() => push.tap(alert)}>
            <b>{alert.title}</b>
            {bodyOf({ alert, lines })}
          </button>
          <button aria-label="Dismiss" onClick={() => void push.clear(alert.tag)}>
            ✕
          </button>
          {(alert.buttons && BUTTON_SETS[alert.buttons.set])?.map((button) => (
            <ButtonForm key={button.name} push={push} alert={alert} {...button} />
          ))}
        </article>
      ))}
    </aside>
  );
}

function ButtonForm({
  push,
  alert,
  name,
  label,
  placeholder,
}: AlertButton & { push: SocketPush; alert: Alert }): ReactNode {
  const [text, setText] = useState<string>();
  return (
    <form action={() => push.press({ alert, button: name, text })}>
      {placeholder && (
        <input
          required
          aria-label={label}
          placeholder={placeholder}
          onChange={({ target }) => setText(target.value)}
        />
      )}
      <button>{label}</button>
    </form>
  );
}
