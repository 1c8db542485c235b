import { useState } from 'react';
import { useStoreSelector } from '../../../src/hooks/store';
import { selectOwnUser } from '../../../src/redux/features/peers/peersSelectors';
import { permission, type TestMessage } from '../../routes';
import { tellServer, usePhone } from '../phoneState';
import { AlertCard } from '../system/SystemLayer';

const PERMISSIONS = [
  ['notifications', 'alerts'],
  ['microphone', 'recording'],
  ['media', 'saving'],
  ['contacts', 'contacts'],
] as const;

function TestMessages() {
  const phone = useStoreSelector(state => selectOwnUser(state)?.phone);
  const [error, setError] = useState<string>();
  if (!phone) return null;
  async function send(message: TestMessage) {
    const reply = await fetch('/dev/notifications', {
      method: 'POST',
      body: JSON.stringify(message),
    });
    setError((await reply.json()).error);
  }
  return (
    <>
      <menu>
        <button onClick={() => send({ phone })}>Get a message</button>
        <button onClick={() => send({ phone, secret: true })}>
          Get a secret one
        </button>
      </menu>
      {error && <p>{error}</p>}
    </>
  );
}

export function ThisDevice() {
  const { online, locked, permissions, alerts, staysConnected } = usePhone();
  return (
    <>
      <label>
        Offline
        <input
          type="checkbox"
          checked={!online}
          onChange={() => tellServer({ online: !online })}
        />
      </label>
      <label>
        Locked
        <input
          type="checkbox"
          checked={locked}
          onChange={() => tellServer({ locked: !locked })}
        />
      </label>
      {PERMISSIONS.map(([name, label]) => (
        <label key={name}>
          Permission for {label}
          <select
            value={permissions[name] ?? 'ask'}
            onChange={({ target }) =>
              tellServer({
                permissions: { [name]: permission.parse(target.value) },
              })
            }
          >
            {permission.options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <TestMessages />
      {staysConnected && <p>The “Stay connected” service would be running.</p>}
      {alerts.map(alert => (
        <AlertCard key={alert.chatId} {...alert} />
      ))}
    </>
  );
}
