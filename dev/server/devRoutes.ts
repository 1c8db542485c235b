// The /dev routes, which exist only on the loopback network.
import express, { type ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { createAiStandIn } from '../../test/aiStandIn';
import type { LoopbackHost } from '../../test/tdlib/host';
import { signInRawClient, type RawClient } from '../../test/tdlib/rawClient';
import { deviceChange, testMessage, type Account } from '../routes';
import { deviceOf, type Devices } from './devices';
import { sendTestMessage } from './testMessages';

/** Slow enough to watch an answer stream. */
const AI_PACE = { thinkingMs: 250, wordMs: 30 };

const phoneQuery = z.object({ phone: z.string() });
const tdlibRequest = z.looseObject({ '@type': z.string() });
const control = z.enum([
  'account',
  'addAvatar',
  'addChat',
  'addFile',
  'addStickerSet',
  'addUser',
  'countCalls',
  'expireCode',
  'hasSeen',
  'makeContacts',
  'post',
  'problems',
  'refuseNext',
  'reports',
  'revokeDevices',
  'setLatency',
  'setOutage',
  'surroundings',
  'texts',
]);

const explain: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  _next,
) => {
  response.status(400).json({
    error: error instanceof z.ZodError ? z.prettifyError(error) : error.message,
  });
};

async function accountOf(host: LoopbackHost, phone: string) {
  const account = await host.server.account(phone);
  if (!account) throw new Error('No account has this phone number');
  return account;
}

function otherDevices(host: LoopbackHost) {
  const clients = new Map<number, Promise<RawClient>>();
  return async (phone: string) => {
    const account = await accountOf(host, phone);
    const signIn = () => signInRawClient(host, phone);
    const client =
      clients
        .get(account.userId)
        ?.then(known => (known.isSignedOut() ? signIn() : known), signIn) ??
      signIn();
    clients.set(account.userId, client);
    return client;
  };
}

export function devRoutes(
  host: LoopbackHost,
  accounts: Account[],
  devices: Devices,
) {
  const otherDeviceOf = otherDevices(host);
  return express
    .Router()
    .use(express.json({ type: () => true, limit: '20mb' }))
    .get('/accounts', (_, response) => response.json(accounts))
    .get('/code', async (request, response) => {
      const { phone } = phoneQuery.parse(request.query);
      response.json({ code: (await host.server.latestCode(phone)) ?? null });
    })
    .post('/as/:phone', async (request, response) => {
      const query = tdlibRequest.parse(request.body);
      response.json(
        await (await otherDeviceOf(request.params.phone)).send(query),
      );
    })
    .post('/device', (request, response) => {
      devices.change(deviceChange.parse(request.body), deviceOf(request));
      response.json(devices.stateOf(deviceOf(request)));
    })
    .post('/server/:control', async (request, response) => {
      const action = host.server[control.parse(request.params.control)];
      const result: unknown = await Reflect.apply(
        action,
        undefined,
        z.array(z.unknown()).parse(request.body),
      );
      response.json(result ?? null);
    })
    .get('/notifications', (request, response) =>
      response.json(devices.alertsOf(deviceOf(request))),
    )
    .post('/notifications', async (request, response) => {
      const { phone, secret } = testMessage.parse(request.body);
      const { userId } = await accountOf(host, phone);
      const [friend] = accounts
        .filter(each => each.userId !== userId)
        .slice(-1);
      const sender = await otherDeviceOf(friend.phone);
      response.json(await sendTestMessage(sender, { phone, userId }, secret));
    })
    .use('/ai', createAiStandIn(AI_PACE).router)
    .use(explain);
}
