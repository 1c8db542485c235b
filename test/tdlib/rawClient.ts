// A TDLib client without the app: another device, driven by raw requests.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { LoopbackHost } from './host';
import { typeAt, type WireObject } from './wireObject';

export async function signInRawClient(host: LoopbackHost, phone: string) {
  const events = new EventEmitter();
  const updates: WireObject[] = [];
  let lastId = 0;

  function receive(object: WireObject) {
    const { '@extra': id, ...rest } = object;
    delete rest['@client_id'];
    if (id) events.emit(String(id), rest);
    else updates.push(rest);
  }
  const channel = await host.connect(randomUUID(), {
    onBatch: json => JSON.parse(json).forEach(receive),
    onLost: () => {},
  });

  /** Resolves with TDLib's reply, even if that is an error object. */
  async function send(request: WireObject): Promise<WireObject> {
    const id = ++lastId;
    channel.send(JSON.stringify({ ...request, '@extra': id }));
    return (await once(events, String(id)))[0];
  }

  async function call(method: string, fields: object = {}) {
    const reply = await send({ ...fields, '@type': method });
    if (reply['@type'] === 'error')
      throw new Error(`${method}: ${String(reply.message)}`);
    return reply;
  }

  await call('setTdlibParameters', {
    use_message_database: true,
    use_secret_chats: true,
    system_language_code: 'en',
    device_model: 'Another device',
    application_version: '1',
  });
  await call('setAuthenticationPhoneNumber', { phone_number: phone });
  await call('checkAuthenticationCode', {
    code: await host.server.latestCode(phone),
  });
  const password = (await host.server.account(phone))?.password;
  if (password) await call('checkAuthenticationPassword', { password });

  // A chat or user id is usable only once TDLib has met it.
  while ((await send({ '@type': 'loadChats', limit: 100 }))['@type'] === 'ok');
  const contacts = await call('getContacts');
  for (const user_id of contacts.user_ids as number[])
    await call('createPrivateChat', { user_id });

  const isSignedOut = () =>
    updates.some(
      update =>
        typeAt(update, 'authorization_state') ===
        'authorizationStateLoggingOut',
    );
  return { send, call, isSignedOut, close: channel.close };
}

export type RawClient = Awaited<ReturnType<typeof signInRawClient>>;
