import type { Spec as Tdlib } from '@linnet/tdlib';
import type { TdListener, TdTransport } from './transport';

// At its default level TDLib logs keys, codes and message text.
const SILENCE = '{"@type":"setLogVerbosityLevel","new_verbosity_level":0}';

async function receive(tdlib: Tdlib, clientId: number, listener: TdListener) {
  let batch;
  while ((batch = await tdlib.next(clientId))) listener.onBatch(batch);
}

export const nativeTransport =
  (tdlib: Tdlib): TdTransport =>
  async listener => {
    tdlib.execute(SILENCE);
    const clientId = await tdlib.open();
    receive(tdlib, clientId, listener).then(listener.onLost, listener.onLost);
    return { send: json => tdlib.send(clientId, json) };
  };
