import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { TdListener, TdTransport } from './transport';

interface TdlibModule extends TurboModule {
  open(): Promise<number>;
  send(clientId: number, json: string): void;
  next(): Promise<string>;
  execute(json: string): string;
}

// At its default level TDLib logs keys, codes and message text.
const SILENCE = '{"@type":"setLogVerbosityLevel","new_verbosity_level":0}';

let current: TdListener | undefined;

/** TDLib allows one receiver per process, so the loop outlives each client. */
async function receive(tdlib: TdlibModule) {
  for (;;) {
    const batch = await tdlib.next();
    current?.onBatch(batch);
  }
}

export const nativeTransport: TdTransport = async listener => {
  const tdlib = TurboModuleRegistry.get<TdlibModule>('Tdlib');
  if (!tdlib) throw new Error('This build does not include the Tdlib module');
  tdlib.execute(SILENCE);
  const clientId = await tdlib.open();
  if (!current) {
    receive(tdlib).catch(() => {
      current?.onLost();
      current = undefined;
    });
  }
  current = listener;
  return { send: json => tdlib.send(clientId, json) };
};
