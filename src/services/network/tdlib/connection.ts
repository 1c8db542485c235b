// One TDLib client: matches replies to requests and turns batches into app events.
import type * as Td from 'tdlib-types';
import type { NetworkEvent } from '../../../types/networkEvent';
import { FailureError } from '../../../utils/failure';
import type { TdChannel, TdTransport } from '../transport';
import { TdError } from './errors';
import { decodeBatch, encodeRequest, type Reply } from './wire';

type ResultOf<Name extends Td.$FunctionName> = Td.$FunctionResultByName[Name];

/** With `toEvent`, the reply also joins the stream of events, in its true place. */
export type Request = <Name extends Td.$FunctionName>(
  query: { _: Name } & Td.$FunctionInputByName[Name],
  toEvent?: (result: ResultOf<Name>) => NetworkEvent,
) => Promise<ResultOf<Name>>;

interface Caller {
  resolve(result: never): void;
  reject(error: unknown): void;
  toEvent?(result: never): NetworkEvent;
}

interface Handlers {
  translate(update: Td.Update): NetworkEvent | undefined;
  onEvents(events: NetworkEvent[]): void;
  onLost(error: unknown): void;
}

const isError = (reply: Reply): reply is Reply & Td.error =>
  reply._ === 'error';

export function connect(
  transport: TdTransport,
  { translate, onEvents, onLost }: Handlers,
) {
  const waiting = new Map<number | undefined, Caller>();
  let lastId = 0;
  let hasEnded = false;
  const stopped = () => new FailureError({ reason: 'libraryStopped' });

  function end() {
    hasEnded = true;
    for (const { reject } of waiting.values()) reject(stopped());
    waiting.clear();
  }

  function lose(error: unknown) {
    if (!hasEnded) onLost(error);
    end();
  }

  function settle(reply: Reply) {
    const caller = waiting.get(reply['@extra']);
    waiting.delete(reply['@extra']);
    if (isError(reply)) {
      caller?.reject(new TdError(reply));
      return undefined;
    }
    // So that a reply can be sent back as part of another request.
    reply['@extra'] = reply['@client_id'] = undefined;
    try {
      const event = caller?.toEvent?.(reply as never);
      caller?.resolve(reply as never);
      return event;
    } catch {
      caller?.reject(new FailureError({ reason: 'unknown' }));
      return undefined;
    }
  }

  /** An update that cannot be read must not cost the rest of its batch. */
  function read(update: Td.Update) {
    try {
      return translate(update);
    } catch {
      return undefined;
    }
  }

  function onBatch(json: string) {
    if (hasEnded) return;
    const events: NetworkEvent[] = [];
    for (const object of decodeBatch(json)) {
      const event = '@extra' in object ? settle(object) : read(object);
      if (event) events.push(event);
    }
    if (events.length > 0) onEvents(events);
  }

  const early: string[] = [];
  let channel: TdChannel = { send: json => early.push(json) };
  transport({ onBatch, onLost: () => lose(stopped()) })
    .then(opened => {
      channel = opened;
      for (const json of early.splice(0)) channel.send(json);
    })
    .catch(lose);

  const request: Request = (query, toEvent) =>
    new Promise((resolve, reject) => {
      if (hasEnded) throw stopped();
      waiting.set(++lastId, { resolve, reject, toEvent });
      channel.send(encodeRequest(query, lastId));
    });

  return { request, end, hasEnded: () => hasEnded };
}

export type Connection = ReturnType<typeof connect>;
