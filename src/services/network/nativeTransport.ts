import type { Spec as Tdlib } from '@linnet/tdlib';
import type { TdChannel, TdListener, TdTransport } from './transport';

// At its default level TDLib logs keys, codes and message text.
const SILENCE = '{"@type":"setLogVerbosityLevel","new_verbosity_level":0}';

async function receive(tdlib: Tdlib, clientId: number, listener: TdListener) {
  let coming = tdlib.next(clientId);
  for (let batch; (batch = await coming);) {
    // The module gathers the next batch while this one is handled.
    coming = tdlib.next(clientId);
    listener.onBatch(batch);
  }
}

/** Requests made together cross to the module in one call. */
function channelTo(tdlib: Tdlib, clientId: number): TdChannel {
  const waiting: string[] = [];
  const flush = () => tdlib.send(clientId, waiting.splice(0).join('\n'));
  return {
    send(json) {
      if (waiting.push(json) === 1) Promise.resolve().then(flush);
    },
  };
}

export const nativeTransport =
  (tdlib: Tdlib): TdTransport =>
  async listener => {
    tdlib.execute(SILENCE);
    const clientId = await tdlib.open();
    receive(tdlib, clientId, listener).then(listener.onLost, listener.onLost);
    return channelTo(tdlib, clientId);
  };
