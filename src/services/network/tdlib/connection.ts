// One TDLib client: matches replies to requests and turns batches into app events.
import type * as Td from 'tdlib-types';
import type { NetworkEvent } from '../../../types/networkEvent';
import { FailureError } from '../../../utils/failure';
import type { TdTransport } from '../transport';
import { TdError } from './errors';
import { decodeBatch, encodeRequest, type Reply } from './wire';

type ResultOf<Name extends Td.$FunctionName> = Td.$FunctionResultByName[Name];

/** With `toEvent`, the reply also joins the stream of events, in its true place. */
export type Request = <Name extends Td.$FunctionName>(
  query: { _: Name } & Td.$FunctionInputByName[Name],
  toEvent?: (result: ResultOf<Name>) => NetworkEvent,
) => Promise<ResultOf<Name>>;

interface Waiting {
  succeed(reply: unknown): NetworkEvent | undefined;
  fail(error: unknown): void;
}

interface Handlers {
  translate(update: Td.Update): NetworkEvent | undefined;
  onEvents(events: NetworkEvent[]): void;
  onLost(error: unknown): void;
}

/** So that a reply can be sent back as part of another request. */
const NO_ENVELOPE = { '@extra': undefined, '@client_id': undefined };

const isError = (reply: Reply): reply is Reply & Td.error =>
  reply._ === 'error';

export function connect(
  transport: TdTransport,
  { translate, onEvents, onLost }: Handlers,
) {
  const waiting = new Map<number, Waiting>();
  let lastId = 0;
  let hasEnded = false;
  const stopped = () => new FailureError({ reason: 'libraryStopped' });

  function end() {
    hasEnded = true;
    for (const { fail } of waiting.values()) fail(stopped());
    waiting.clear();
  }

  function lose(error: unknown) {
    if (!hasEnded) onLost(error);
    end();
  }

  function settle(reply: Reply) {
    const caller = waiting.get(reply['@extra']);
    waiting.delete(reply['@extra']);
    if (!isError(reply))
      return caller?.succeed(Object.assign(reply, NO_ENVELOPE));
    caller?.fail(new TdError(reply));
    return undefined;
  }

  function onBatch(json: string) {
    if (hasEnded) return;
    const events: NetworkEvent[] = [];
    for (const object of decodeBatch(json)) {
      const event = '@extra' in object ? settle(object) : translate(object);
      if (event) events.push(event);
    }
    if (events.length > 0) onEvents(events);
  }

  const channel = transport({ onBatch, onLost: () => lose(stopped()) });
  channel.catch(lose);

  const request: Request = (query, toEvent) =>
    new Promise((resolve, fail) => {
      if (hasEnded) throw stopped();
      const id = ++lastId;
      waiting.set(id, {
        fail,
        succeed(reply) {
          const result = reply as ResultOf<typeof query._>;
          resolve(result);
          return toEvent?.(result);
        },
      });
      channel.then(({ send }) => send(encodeRequest(query, id))).catch(fail);
    });

  return { request, end, hasEnded: () => hasEnded };
}

export type Connection = ReturnType<typeof connect>;
