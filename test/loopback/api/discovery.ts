// Finding people and chats, and joining.
import { post, updatesView } from '../events';
import { hasOwnBox, type Chat, type User } from '../model';
import { refuse } from '../rpcError';
import { peerUser, peerView, peersView, userView } from '../views/peers';
import type { World } from '../world';
import type { Call, Handlers } from './handlers';

const resolvedUser = (user: User, me: User) => ({
  _: 'contacts.resolvedPeer' as const,
  peer: peerUser(user),
  users: [userView(user, me)],
});

const invitedTo = (world: World, hash: string) =>
  [...world.chats.values()].find(chat => chat.inviteHash === hash) ??
  refuse(400, 'INVITE_HASH_EXPIRED');

function join(chat: Chat, call: Call) {
  const { me } = call;
  if (chat.admission === 'request') refuse(400, 'INVITE_REQUEST_SENT');
  if (chat.admission === 'botCheck')
    return {
      _: 'messages.chatInviteJoinResultWebView' as const,
      botId: chat.creator.id,
      webview: { _: 'webViewResultUrl' as const, url: 'https://example.org' },
      users: [userView(chat.creator, me)],
    };
  chat.members.add(me);
  chat.readUpTo.set(me, chat.lastMessageId);
  const updates = hasOwnBox(chat)
    ? [{ _: 'updateChannel' as const, channelId: chat.id }]
    : post(call, chat, {
        action: {
          _: 'messageActionChatJoinedByLink',
          inviterId: chat.creator.id,
        },
      });
  return {
    _: 'messages.chatInviteJoinResultOk' as const,
    updates: updatesView(me, chat, updates),
  };
}

export const discovery: Handlers = {
  'contacts.search'({ q, limit }, { world, me }) {
    const isWanted = ({
      username,
      title = '',
    }: Pick<Chat, 'username' | 'title'>) =>
      username &&
      `${title} ${username}`.toLowerCase().includes(q.trim().toLowerCase());
    const chats = [...world.chats.values()].filter(isWanted).slice(0, limit);
    const users = [...world.users.values()].filter(isWanted).slice(0, limit);
    const peers = (isOwn: boolean) => [
      ...chats
        .filter(chat => chat.members.has(me) === isOwn)
        .map(chat => peerView(chat, me)),
      ...users.filter(user => me.contacts.has(user) === isOwn).map(peerUser),
    ];
    return {
      _: 'contacts.found',
      myResults: peers(true),
      results: peers(false),
      chats: peersView(me, chats).chats,
      users: users.map(user => userView(user, me)),
    };
  },

  'contacts.resolveUsername'({ username }, { world, me }) {
    const hasIt = (peer: User | Chat) =>
      peer.username === username.toLowerCase();
    const user = [...world.users.values()].find(hasIt);
    if (user) return resolvedUser(user, me);
    const chat =
      [...world.chats.values()].find(hasIt) ??
      refuse(400, 'USERNAME_NOT_OCCUPIED');
    return {
      _: 'contacts.resolvedPeer',
      peer: peerView(chat, me),
      ...peersView(me, [chat]),
    };
  },

  'contacts.resolvePhone': ({ phone }, { world, me }) =>
    resolvedUser(
      world.userByPhone(phone) ?? refuse(400, 'PHONE_NOT_OCCUPIED'),
      me,
    ),

  'messages.checkChatInvite'({ hash }, { world, me }) {
    const chat = invitedTo(world, hash);
    if (chat.members.has(me))
      return { _: 'chatInviteAlready', chat: peersView(me, [chat]).chats[0] };
    return {
      _: 'chatInvite',
      title: chat.title,
      about: chat.about,
      photo: { _: 'photoEmpty' },
      channel: hasOwnBox(chat),
      broadcast: chat.kind === 'channel',
      megagroup: chat.kind === 'supergroup',
      requestNeeded: chat.admission === 'request',
      participantsCount: chat.members.size,
    };
  },

  'messages.importChatInvite': ({ hash }, call) =>
    join(invitedTo(call.world, hash), call),
  'channels.joinChannel': ({ channel }, call) =>
    join(call.world.chat(channel, call.me), call),
};
