import { HOST_PROGRAM } from '../jsi/build';
import { runBeside } from '../jsi/run';
import { toLoopback } from '../tdlib/child/routes';

const RELAY = `
  globalThis.onLine = async line => {
    const [id, method, args] = JSON.parse(line);
    const result = await (method === 'reload' ? reload() : Tdlib[method](...args));
    print(JSON.stringify([id, result]));
  };`;

export async function startModule(host) {
  const { folder, lines, write, stop } = await runBeside(host, [
    HOST_PROGRAM,
    RELAY,
  ]);
  const { port } = await host.server.surroundings();
  const waiting = [];
  const routes = new Map();
  const call = (method, ...args) =>
    new Promise(resolve =>
      write(JSON.stringify([waiting.push(resolve) - 1, method, args])),
    );
  lines.on('line', line => {
    const [id, result] = JSON.parse(line);
    waiting[id](result);
  });

  return {
    folder,
    call,
    async stop(signal) {
      const ending = await stop(signal);
      routes.forEach(route => route.stop());
      // Ends the output, so that the app stops with its process.
      if (signal) for (const resolve of waiting) resolve('');
      return ending;
    },
    /** The module as the app calls it, with each client led to the loopback server. */
    tdlib: {
      execute: json => call('execute', json),
      async open() {
        const id = await call('open');
        const send = request => call('send', id, JSON.stringify(request));
        routes.set(id, toLoopback(port)(send));
        return id;
      },
      send(id, requests) {
        for (const json of requests.split('\n'))
          routes.get(id).fromApp(JSON.parse(json));
      },
      async next(id) {
        const batch = await call('next', id);
        return (
          batch &&
          JSON.stringify(JSON.parse(batch).filter(routes.get(id).fromTdlib))
        );
      },
    },
  };
}

/** Gives each test the compiled C++ module, which must exit cleanly and log nothing. */
export function withNativeModule(network) {
  const native = {};
  beforeEach(async () => {
    Object.assign(native, await startModule(network.host));
  });
  afterEach(async () =>
    expect(await native.stop()).toEqual({ status: 0, log: '' }),
  );
  return native;
}
