// Starts the child process and offers its TDLib clients as transports.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createBirpc } from 'birpc';
import type { TdListener } from '../../src/services/network/transport';
import type { ChildSettings, Clients, LoopbackChild } from './child/main';
import type { ClientEvents } from './child/clients';
import type { Credentials } from './child/routes';

const isRoot = process.getuid?.() === 0;

/** Runs a command with no network but loopback. Empty where that is not allowed. */
export function namespaceCommand() {
  const flags = isRoot ? '-n' : '-rn';
  return spawnSync('unshare', [flags, 'true']).status === 0
    ? ['unshare', flags]
    : [];
}

async function startChild(settings: ChildSettings, wrapper: string[]) {
  const [command, ...args] = [
    ...wrapper,
    process.execPath,
    '--import',
    'tsx',
    join(__dirname, 'child/main.ts'),
  ];
  const child = spawn(command, args, {
    cwd: __dirname,
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  child.send(settings);
  const [greeting] = await Promise.race([once(child, 'message'), exited]);
  if (greeting !== 'ready') throw new Error('The TDLib process did not start');

  const listeners = new Map<number, TdListener>();
  const events: ClientEvents = {
    onBatch: (id, json) => listeners.get(id)?.onBatch(json),
    onLost(id) {
      listeners.get(id)?.onLost();
      listeners.delete(id);
    },
  };
  const remote = createBirpc<LoopbackChild, ClientEvents>(events, {
    post: message => child.send(message, () => {}),
    on: listener => child.on('message', listener),
    timeout: -1,
  });

  const host = {
    exited,
    folderOf: remote.folderOf,
    hasFolder: remote.hasFolder,
    eraseFolder: remote.eraseFolder,
    async connect(device: string, listener: TdListener) {
      const id = await remote.reserveId();
      listeners.set(id, listener);
      await remote.open(id, device);
      return {
        send(json: string) {
          remote.send(id, json).catch(() => remote.close(id));
        },
        close: () => remote.close(id),
      };
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
  return { host, remote, pid: child.pid };
}

/** The real TDLib, signed in to nothing but the loopback server. */
export async function startLoopbackHost() {
  const wrapper = namespaceCommand();
  const settings = {
    network: 'loopback',
    isInNamespace: wrapper.length > 0,
  } as const;
  const { host, remote, pid } = await startChild(settings, wrapper);
  const server: Omit<typeof remote, keyof Clients> = remote;
  const asOwner = isRoot ? [] : ['-U', '--preserve-credentials'];
  /** Runs a command where it can reach the server. */
  const enterCommand = settings.isInNamespace
    ? ['nsenter', `-t${pid}`, '-n', ...asOwner]
    : [];
  return { ...host, server, enterCommand };
}

/** The unmodified TDLib, with its databases under `directory`. */
export async function startTelegramHost(
  credentials: Credentials,
  directory: string,
) {
  return (await startChild({ network: 'telegram', credentials, directory }, []))
    .host;
}

export type TdlibHost = Awaited<ReturnType<typeof startTelegramHost>>;
export type LoopbackHost = Awaited<ReturnType<typeof startLoopbackHost>>;
