// Users and chats as one user sees them.
import type { tl } from '@mtcute/core';
import { DC_ID } from '../api/config';
import { choicesOf, hasOwnBox, type Chat, type User } from '../model';
import type { Out } from '../mtproto/tl';

const photoView = (photo: number) => ({ photoId: BigInt(photo), dcId: DC_ID });

export const fullPhotoView = (photo?: number): Out<tl.TypePhoto> =>
  photo
    ? {
        _: 'photo',
        id: BigInt(photo),
        dcId: DC_ID,
        sizes: ['a', 'c'].map(type => ({
          _: 'photoSize',
          type,
          w: 160,
          h: 160,
        })),
      }
    : { _: 'photoEmpty' };

const FOREVER = 2 ** 31 - 1;

export const notifySettingsView = (chat: Chat, me: User) =>
  ({
    _: 'peerNotifySettings',
    muteUntil: choicesOf(chat, me).muteUntil,
  }) as const;

export const botInfoView = (user: User): Out<tl.RawBotInfo> | undefined =>
  user.botCommands && {
    _: 'botInfo',
    userId: user.id,
    commands: user.botCommands.map(command => ({
      _: 'botCommand',
      ...command,
    })),
  };

export const peerUser = (user: User) =>
  ({ _: 'peerUser', userId: user.id }) as const;

export function peerView(chat: Chat, me: User): Out<tl.TypePeer> {
  if (hasOwnBox(chat)) return { _: 'peerChannel', channelId: chat.id };
  if (chat.kind === 'group') return { _: 'peerChat', chatId: chat.id };
  return peerUser([...chat.members].find(user => user !== me) ?? me);
}

export const userView = (user: User, me: User): Out<tl.RawUser> => ({
  _: 'user',
  id: user.id,
  accessHash: user.accessHash,
  firstName: user.firstName,
  lastName: user.lastName,
  username: user.username,
  phone: user.phone,
  status: user.status,
  photo: user.photo
    ? { _: 'userProfilePhoto', ...photoView(user.photo) }
    : undefined,
  self: user === me,
  contact: me.contacts.has(user),
  bot: Boolean(user.botCommands),
  botInfoVersion: user.botCommands && 1,
});

function chatView(chat: Chat, me: User): Out<tl.TypeChat> {
  const common = {
    id: chat.id,
    title: chat.title,
    date: chat.date,
    photo: chat.photo
      ? ({ _: 'chatPhoto', ...photoView(chat.photo) } as const)
      : ({ _: 'chatPhotoEmpty' } as const),
    creator: chat.creator === me,
    noforwards: chat.isProtected,
    left: !chat.members.has(me),
    participantsCount: chat.members.size,
    defaultBannedRights:
      chat.kind === 'channel'
        ? undefined
        : ({ _: 'chatBannedRights', untilDate: FOREVER } as const),
  } as const;
  if (chat.kind === 'group') return { _: 'chat', ...common, version: 1 };
  return {
    _: 'channel',
    ...common,
    broadcast: chat.kind === 'channel',
    megagroup: chat.kind === 'supergroup',
    accessHash: chat.accessHash,
    username: chat.username,
    joinRequest: chat.admission === 'request',
  };
}

/** The `users` and `chats` that must travel with anything that mentions them. */
export function peersView(me: User, chats: Chat[]) {
  const people = chats.flatMap(chat => [
    ...(chat.kind === 'channel' ? [] : chat.members),
    ...chat.outsiders,
  ]);
  return {
    users: [...new Set(people)].map(user => userView(user, me)),
    chats: [...new Set(chats.flatMap(chat => [chat, ...chat.sources]))]
      .filter(chat => chat.kind !== 'private')
      .map(chat => chatView(chat, me)),
  };
}
