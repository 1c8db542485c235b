// TDLib's JSON interface, called from Node.
import { promisify } from 'node:util';
import koffi from 'koffi';
import type { WireObject } from '../wireObject';

const BATCH_CHARACTERS = 64 * 1024;
const WAIT_SECONDS = 0.1;

export function loadLibrary(path: string) {
  const library = koffi.load(path);
  const send = library.func('void td_send(int, const char *)');
  const receive = library.func('const char *td_receive(double)');
  const execute = library.func('const char *td_execute(const char *)');
  const createClient: () => number = library.func('int td_create_client_id()');
  const waitForOne = promisify(receive.async) as (
    seconds: number,
  ) => Promise<string | null>;

  return {
    createClient,
    send(clientId: number, request: WireObject) {
      send(clientId, JSON.stringify(request));
    },
    execute(request: WireObject) {
      execute(JSON.stringify(request));
    },
    /** Waits briefly for one object, then takes what else is ready. One caller at a time. */
    async receiveBatch() {
      const batch: WireObject[] = [];
      let size = 0;
      for (let json = await waitForOne(WAIT_SECONDS); json; json = receive(0)) {
        batch.push(JSON.parse(json));
        size += json.length;
        if (size >= BATCH_CHARACTERS) break;
      }
      return batch;
    },
  };
}

export type Library = ReturnType<typeof loadLibrary>;
