// The process that holds TDLib and, unless it talks to Telegram, the loopback server.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { createBirpc } from 'birpc';
import { getTdjson } from 'prebuilt-tdlib';
import { createControls } from '../../loopback/controls';
import { LoopbackServer } from '../../loopback/server';
import { runClients, type ClientEvents } from './clients';
import { loadLibrary } from './library';
import { raiseLoopbackInterface } from './loopbackInterface';
import { toLoopback, toTelegram, type Credentials } from './routes';
import { copyLibraryWithKey } from './testKey';

export type ChildSettings =
  | { network: 'loopback'; isInNamespace: boolean }
  | { network: 'telegram'; credentials: Credentials; directory: string };

export type Clients = ReturnType<typeof runClients>;
export type LoopbackChild = Awaited<ReturnType<typeof withLoopback>>;

function withTelegram(
  credentials: Credentials,
  directory: string,
  events: ClientEvents,
) {
  const library = loadLibrary(getTdjson());
  library.execute({ '@type': 'setLogVerbosityLevel', new_verbosity_level: 0 });
  return runClients(library, toTelegram(credentials), directory, events);
}

async function withLoopback(isInNamespace: boolean, events: ClientEvents) {
  if (isInNamespace) raiseLoopbackInterface();
  const directory = mkdtempSync(join(tmpdir(), 'linnet-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  const server = new LoopbackServer();
  await server.up();

  const logPath = join(directory, 'tdlib.log');
  let logRead = 0;
  const libraryPath = copyLibraryWithKey(directory, server.publicKey);
  const library = loadLibrary(libraryPath);
  library.execute({
    '@type': 'setLogVerbosityLevel',
    new_verbosity_level: Number(process.env.TD_VERBOSITY ?? 1),
  });
  library.execute({
    '@type': 'setLogStream',
    log_stream: {
      '@type': 'logStreamFile',
      path: logPath,
      max_file_size: 2 ** 30,
    },
  });
  return {
    ...runClients(library, toLoopback(server.port), directory, events),
    ...createControls(server),
    surroundings: () => ({
      directory,
      libraryPath,
      port: server.port,
      interfaces: Object.keys(networkInterfaces()),
    }),
    /** Calls the server could not answer and errors TDLib logged, since last asked. */
    problems() {
      const log = readFileSync(logPath, 'utf8');
      const fresh = [...server.bugs, ...log.slice(logRead).split('\n')];
      server.bugs.clear();
      logRead = log.length;
      // Closing a client aborts its open requests, which is nobody's fault.
      return fresh.filter(line => line && !line.includes('Request aborted'));
    },
  };
}

process.once('message', async (settings: ChildSettings) => {
  const offered = {};
  const parent = createBirpc<ClientEvents>(offered, {
    // The callback absorbs the error of writing to a parent that has gone.
    post: message => process.send?.(message, undefined, {}, () => {}),
    on: listener => process.on('message', listener),
    eventNames: ['onBatch', 'onLost'],
  });
  const clients =
    settings.network === 'loopback'
      ? await withLoopback(settings.isInNamespace, parent)
      : withTelegram(settings.credentials, settings.directory, parent);
  Object.assign(offered, clients);

  const shutDown = () => clients.closeAll().then(() => process.exit());
  for (const event of ['disconnect', 'SIGINT', 'SIGTERM'])
    process.on(event, shutDown);
  process.send?.('ready');
});
