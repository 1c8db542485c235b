// The server relays key-exchange values and ciphertext; it never holds the key.
import { randomBytes } from 'node:crypto';
import type { tl } from '@mtcute/core';
import { now } from '../clock';
import { updatesView } from '../events';
import {
  qtsOf,
  type Device,
  type SecretChat,
  type Update,
  type User,
} from '../model';
import { DH, randomLong } from '../mtproto/crypto';
import type { In, Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import type { World } from '../world';
import { storeFile } from '../storage';
import { joinParts } from './files';
import type { Call, Handlers } from './handlers';

interface Envelope {
  peer: { chatId: number };
  randomId: bigint;
  data: Buffer;
}

function tell(device: Device, { world, me }: Call, update: Update) {
  const { user } = device;
  if (user)
    device.updateSession?.push(
      updatesView(user, world.privateChat(me, user), [update]),
    );
}

function find(chatId: number, call: Call) {
  const { world, device } = call;
  const chat =
    world.secretChats.get(chatId) ?? refuse(400, 'ENCRYPTION_DECLINED');
  const { info, ends } = chat;
  // Until one accepts, the chat concerns every device of the person asked.
  const asked =
    ends.length < 2 ? world.userById(info.participantId).devices : [];
  const others = [...ends, ...asked].filter(other => other !== device);
  /** Also reaches a device that is away, once it catches up. */
  function announce(update: Update, audience = others) {
    for (const other of audience) {
      other.secretNews.push(update);
      tell(other, call, update);
    }
  }
  return { ...chat, others, announce };
}

function relay(
  { peer: { chatId }, randomId, data }: Envelope,
  call: Call,
  kind: Out<tl.TypeEncryptedMessage>,
) {
  const [partner] = find(chatId, call).others;
  const message = { ...kind, randomId, chatId, date: now(), bytes: data };
  partner.secretLog.push(message);
  tell(partner, call, {
    _: 'updateNewEncryptedMessage',
    message,
    qts: qtsOf(partner),
  });
  return { _: 'messages.sentEncryptedMessage', date: message.date } as const;
}

const changed = (chat: Out<tl.TypeEncryptedChat>): Update => ({
  _: 'updateEncryption',
  chat,
  date: now(),
});

const discarded = (id: number, historyDeleted?: boolean) =>
  changed({ _: 'encryptedChatDiscarded', id, historyDeleted });

const invitation = ({ info, gA }: SecretChat) =>
  changed({ _: 'encryptedChatRequested', ...info, gA });

export const invitationsTo = (user: User, world: World) =>
  [...world.secretChats.values()]
    .filter(
      ({ info, ends }) => info.participantId === user.id && ends.length < 2,
    )
    .map(invitation);

function storeEncrypted({ world }: Call, input: In<tl.TypeInputEncryptedFile>) {
  if (!('keyFingerprint' in input))
    return (
      ('id' in input && world.encryptedFiles.get(input.id)) ||
      refuse(400, 'FILE_ID_INVALID')
    );
  const bytes = joinParts(world, input);
  const file = {
    _: 'encryptedFile',
    ...storeFile(world, { '': bytes }),
    size: bytes.length,
    keyFingerprint: input.keyFingerprint,
  } as const;
  world.encryptedFiles.set(file.id, file);
  return file;
}

export const secretChats: Handlers = {
  'messages.getDhConfig': ({ randomLength }) => ({
    _: 'messages.dhConfig',
    ...DH,
    version: 1,
    random: randomBytes(randomLength),
  }),
  'messages.receivedQueue': () => [],

  'messages.requestEncryption'({ userId, randomId: id, gA }, call) {
    const { world, me, device } = call;
    const partner = world.user(userId, me);
    const info = {
      id,
      accessHash: randomLong(),
      date: now(),
      adminId: me.id,
      participantId: partner.id,
    };
    const chat = { info, gA, ends: [device] };
    world.secretChats.set(id, chat);
    // So that the partner is told who is asking when they catch up.
    world.privateChat(me, partner);
    for (const other of partner.devices) tell(other, call, invitation(chat));
    return { _: 'encryptedChatWaiting', ...info };
  },

  'messages.acceptEncryption'({ peer, gB, keyFingerprint }, call) {
    const { info, ends, others, announce } = find(peer.chatId, call);
    if (ends.length > 1) refuse(400, 'ENCRYPTION_ALREADY_ACCEPTED');
    ends.push(call.device);
    const chat = {
      _: 'encryptedChat',
      ...info,
      gAOrB: gB,
      keyFingerprint,
    } as const;
    announce(changed(chat), others.slice(0, 1));
    announce(discarded(info.id), others.slice(1));
    return chat;
  },

  'messages.discardEncryption'({ chatId, deleteHistory }, call) {
    const { ends, announce } = find(chatId, call);
    // A device that was too late to accept cannot end the chat for the one that did.
    if (ends.length > 1 && !ends.includes(call.device)) return false;
    announce(discarded(chatId, deleteHistory));
    return call.world.secretChats.delete(chatId);
  },

  'messages.readEncryptedHistory'({ peer: { chatId }, maxDate }, call) {
    find(chatId, call).announce({
      _: 'updateEncryptedMessagesRead',
      chatId,
      maxDate,
      date: now(),
    });
    return true;
  },

  'messages.setEncryptedTyping'({ peer: { chatId }, typing }, call) {
    for (const other of typing ? find(chatId, call).others : [])
      tell(other, call, { _: 'updateEncryptedChatTyping', chatId });
    return true;
  },

  'messages.sendEncrypted': (query, call) =>
    relay(query, call, {
      _: 'encryptedMessage',
      file: { _: 'encryptedFileEmpty' },
    }),

  'messages.sendEncryptedService': (query, call) =>
    relay(query, call, { _: 'encryptedMessageService' }),

  'messages.sendEncryptedFile'(query, call) {
    const file = storeEncrypted(call, query.file);
    const { date } = relay(query, call, { _: 'encryptedMessage', file });
    return { _: 'messages.sentEncryptedFile', date, file };
  },
};
