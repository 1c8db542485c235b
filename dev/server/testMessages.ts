// A test event is a real message, so its alert takes the whole way through TDLib.
import { setTimeout as sleep } from 'node:timers/promises';
import type { RawClient } from '../../test/tdlib/rawClient';

const ACCEPT_PATIENCE_MS = 5000;

/** By the recipient's user id. */
const secretChats = new Map<number, unknown>();
let count = 0;

export async function sendTestMessage(
  sender: RawClient,
  to: { phone: string; userId: number },
  isSecret = false,
) {
  const text = { text: `Test message ${++count}` };
  async function wasSentTo(chat_id: unknown) {
    const reply = await sender.send({
      '@type': 'sendMessage',
      chat_id,
      input_message_content: { '@type': 'inputMessageText', text },
    });
    return reply['@type'] !== 'error';
  }

  if (await wasSentTo(isSecret ? secretChats.get(to.userId) : to.userId))
    return text;
  await sender.call('importContacts', {
    contacts: [{ phone_number: to.phone, first_name: 'Friend' }],
  });
  const { id } = await sender.call(
    isSecret ? 'createNewSecretChat' : 'createPrivateChat',
    { user_id: to.userId },
  );
  if (isSecret) secretChats.set(to.userId, id);
  const deadline = Date.now() + ACCEPT_PATIENCE_MS;
  while (!(await wasSentTo(id))) {
    if (Date.now() > deadline)
      throw new Error('No device of that account is online to accept the chat');
    await sleep(50);
  }
  return text;
}
