import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import type { AppStore } from '../../../src/redux/store';
import type { AiMode } from '../../aiRouting';
import type { Account } from '../../routes';
import { ThisDevice } from './ThisDevice';

const CODE_POLL_MS = 1000;

const get = async <Reply,>(path: string): Promise<Reply> =>
  (await fetch(`/dev/${path}`)).json();

function LatestCode({ phone }: { phone: string }) {
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      get<{ code: string | null }>(
        `code?${new URLSearchParams({ phone })}`,
      ).then(
        reply => setCode(reply.code),
        () => setCode(null),
      );
    }, CODE_POLL_MS);
    return () => clearInterval(timer);
  }, [phone]);
  return <code>{code}</code>;
}

function Accounts() {
  const [accounts, setAccounts] = useState<Account[]>([]);
  const [newNumber, setNewNumber] = useState('');
  useEffect(() => {
    get<Account[]>('accounts').then(setAccounts);
  }, []);
  return (
    <ul>
      {accounts.map(({ name, phone, password }) => (
        <li key={phone}>
          <span>
            {name}
            <small>{phone}</small>
            {password && (
              <small title="Two-step verification">{password}</small>
            )}
          </span>
          <LatestCode phone={phone} />
        </li>
      ))}
      <li>
        <input
          type="tel"
          aria-label="Inbox of a new account"
          placeholder="A new number, to register"
          value={newNumber}
          onChange={event => setNewNumber(event.target.value)}
        />
        <LatestCode phone={newNumber} />
      </li>
    </ul>
  );
}

const OTHER_KEYS = {
  auto: 'A real key goes to its real provider.',
  'stand-in': 'Any other key is rejected, as LINNET_AI is stand-in.',
};

function AiKey({ mode }: { mode: AiMode }) {
  const [key, setKey] = useState('');
  useEffect(() => {
    get<{ key: string }>('ai').then(reply => setKey(reply.key));
  }, []);
  if (mode === 'live') return <p>Every key goes to its real provider.</p>;
  return (
    <>
      <p>
        Paste this key in the app’s settings, with any provider. Its answers are
        canned, and come from this computer. {OTHER_KEYS[mode]}
      </p>
      <ul>
        <li>
          <small>{key}</small>
        </li>
      </ul>
    </>
  );
}

export function Panel({ store, aiMode }: { store: AppStore; aiMode: AiMode }) {
  const otherHost =
    location.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
  return (
    <>
      <h2>Demo accounts</h2>
      <p>
        These people are invented and live on a server on this computer. Enter a
        number and its code appears here. To talk to yourself, open{' '}
        <a
          href={`//${otherHost}:${location.port}`}
          target="_blank"
          rel="noreferrer"
        >
          a second device
        </a>
        .
      </p>
      <Accounts />
      <h2>Demo key for the assistant</h2>
      <AiKey mode={aiMode} />
      <h2>This device</h2>
      <Provider store={store}>
        <ThisDevice />
      </Provider>
    </>
  );
}
