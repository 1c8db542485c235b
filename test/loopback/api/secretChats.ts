// The server relays key-exchange values and ciphertext; it never holds the key.
import { randomBytes } from 'node:crypto';
import type { tl } from '@mtcute/core';
import { now } from '../clock';
import { push } from '../events';
import type { Update } from '../model';
import { DH, randomLong } from '../mtproto/crypto';
import type { Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { storeUpload } from './files';
import type { Call, Handlers } from './handlers';

interface Envelope {
  peer: { chatId: number };
  randomId: bigint;
  data: Buffer;
}

function find(chatId: number, { world, me }: Call) {
  const info =
    world.secretChats.get(chatId) ?? refuse(400, 'ENCRYPTION_DECLINED');
  const partner = world.userById(
    info.adminId === me.id ? info.participantId : info.adminId,
  );
  const tell = (update: Update) =>
    push(partner, world.privateChat(me, partner), update);
  return { info, partner, tell };
}

function relay(
  { peer: { chatId }, randomId, data }: Envelope,
  call: Call,
  kind: Out<tl.TypeEncryptedMessage>,
) {
  const { partner, tell } = find(chatId, call);
  const message = { ...kind, randomId, chatId, date: now(), bytes: data };
  const entry = { message, qts: ++partner.qts };
  partner.secretLog.push(entry);
  tell({ _: 'updateNewEncryptedMessage', ...entry });
  return { _: 'messages.sentEncryptedMessage', date: message.date } as const;
}

const changed = (chat: Out<tl.TypeEncryptedChat>): Update => ({
  _: 'updateEncryption',
  chat,
  date: now(),
});

export const secretChats: Handlers = {
  'messages.getDhConfig': ({ randomLength }) => ({
    _: 'messages.dhConfig',
    ...DH,
    version: 1,
    random: randomBytes(randomLength),
  }),
  'messages.receivedQueue': () => [],

  'messages.requestEncryption'({ userId, randomId: id, gA }, call) {
    const { world, me } = call;
    const participantId = world.user(userId, me).id;
    world.secretChats.set(id, {
      id,
      accessHash: randomLong(),
      date: now(),
      adminId: me.id,
      participantId,
    });
    const { info, tell } = find(id, call);
    tell(changed({ _: 'encryptedChatRequested', ...info, gA }));
    return { _: 'encryptedChatWaiting', ...info };
  },

  'messages.acceptEncryption'({ peer, gB, keyFingerprint }, call) {
    const { info, tell } = find(peer.chatId, call);
    const chat = {
      _: 'encryptedChat',
      ...info,
      gAOrB: gB,
      keyFingerprint,
    } as const;
    tell(changed(chat));
    return chat;
  },

  'messages.discardEncryption'({ chatId, deleteHistory }, call) {
    find(chatId, call).tell(
      changed({
        _: 'encryptedChatDiscarded',
        id: chatId,
        historyDeleted: deleteHistory,
      }),
    );
    return call.world.secretChats.delete(chatId);
  },

  'messages.readEncryptedHistory'({ peer: { chatId }, maxDate }, call) {
    find(chatId, call).tell({
      _: 'updateEncryptedMessagesRead',
      chatId,
      maxDate,
      date: now(),
    });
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
    const { size, location } = storeUpload(call.world, query.file);
    const keyFingerprint =
      'keyFingerprint' in query.file ? query.file.keyFingerprint : 0;
    const file = {
      _: 'encryptedFile',
      ...location,
      size,
      keyFingerprint,
    } as const;
    const { date } = relay(query, call, { _: 'encryptedMessage', file });
    return { _: 'messages.sentEncryptedFile', date, file };
  },
};
