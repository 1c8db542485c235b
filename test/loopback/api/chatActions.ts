// What one user does with a whole chat.
import { emit, post, push, updatesView } from '../events';
import { choicesOf, historyOf, type Chat, type User } from '../model';
import { refuse } from '../rpcError';
import { notifySettingsView, peerView } from '../views/peers';
import type { Handlers } from './handlers';
import { remove } from './messages';

const ARCHIVE = 1;
const REPORT_REASONS = ['Spam', 'Violence', 'Something else'];

function depart(chat: Chat, user: User) {
  chat.members.delete(user);
  chat.outsiders.add(user);
  user.pinnedChats = user.pinnedChats.filter(other => other !== chat);
}

export const chatActions: Handlers = {
  'account.getNotifySettings': ({ peer }, { world, me }) =>
    peer._ === 'inputNotifyPeer'
      ? notifySettingsView(world.chat(peer.peer, me), me)
      : {
          _: 'peerNotifySettings',
          showPreviews: true,
          muteUntil: me.mutes[peer._] ?? 0,
        },

  'account.updateNotifySettings'(
    { peer: input, settings },
    { world, me, device },
  ) {
    if (input._ !== 'inputNotifyPeer') {
      me.mutes[input._] = settings.muteUntil;
      return true;
    }
    const chat = world.chat(input.peer, me);
    choicesOf(chat, me).muteUntil = settings.muteUntil;
    const peer = { _: 'notifyPeer', peer: peerView(chat, me) } as const;
    push(
      me,
      chat,
      {
        _: 'updateNotifySettings',
        peer,
        notifySettings: notifySettingsView(chat, me),
      },
      device,
    );
    return true;
  },

  'folders.editPeerFolders'({ folderPeers: [{ peer, folderId }] }, call) {
    const { world, me } = call;
    const chat = world.chat(peer, me);
    choicesOf(chat, me).folderId = folderId === ARCHIVE ? ARCHIVE : undefined;
    me.pinnedChats = me.pinnedChats.filter(other => other !== chat);
    const moved = {
      _: 'folderPeer',
      peer: peerView(chat, me),
      folderId,
    } as const;
    const updates = emit(
      call,
      chat,
      () => ({ _: 'updateFolderPeers', folderPeers: [moved] }),
      [me],
      'personal',
    );
    return updatesView(me, chat, updates);
  },

  'messages.getDialogUnreadMarks': (_, { world, me }) =>
    world
      .chatsOf(me)
      .filter(chat => choicesOf(chat, me).unreadMark)
      .map(chat => ({ _: 'dialogPeer', peer: peerView(chat, me) })),

  'messages.markDialogUnread'({ peer: input, unread }, { world, me, device }) {
    const chat =
      'peer' in input
        ? world.chat(input.peer, me)
        : refuse(400, 'PEER_ID_INVALID');
    choicesOf(chat, me).unreadMark = unread;
    const peer = { _: 'dialogPeer', peer: peerView(chat, me) } as const;
    push(me, chat, { _: 'updateDialogUnreadMark', unread, peer }, device);
    return true;
  },

  'messages.deleteHistory'({ peer, revoke }, call) {
    const { world, me } = call;
    const history = historyOf(world.chat(peer, me), me);
    for (const message of history) remove(call, message, revoke);
    return {
      _: 'messages.affectedHistory',
      pts: me.pts,
      ptsCount: history.length,
    };
  },

  'messages.deleteChatUser'({ chatId, userId }, call) {
    const { world, me } = call;
    const chat = world.chatById(chatId);
    const user = world.user(userId, me);
    const updates = post(call, chat, {
      action: { _: 'messageActionChatDeleteUser', userId: user.id },
    });
    depart(chat, user);
    return updatesView(me, chat, updates);
  },

  'channels.leaveChannel'({ channel }, { world, me }) {
    const chat = world.chat(channel, me);
    depart(chat, me);
    return updatesView(me, chat, [{ _: 'updateChannel', channelId: chat.id }]);
  },

  'contacts.block': ({ id }, { world, me }) =>
    Boolean(me.blocked.add(world.user(id, me))),
  'contacts.unblock': ({ id }, { world, me }) =>
    me.blocked.delete(world.user(id, me)),

  'messages.report'(
    { peer, id: ids, option, message: comment },
    { world, me },
  ) {
    const reason = option.toString();
    if (!reason) {
      return {
        _: 'reportResultChooseOption',
        title: 'Why are you reporting this?',
        options: REPORT_REASONS.map(text => ({
          _: 'messageReportOption',
          text,
          option: Buffer.from(text),
        })),
      };
    }
    if (reason === 'Violence' && ids.length === 0)
      refuse(400, 'MESSAGE_ID_REQUIRED');
    if (reason === 'Something else' && !comment)
      return { _: 'reportResultAddComment', option };
    const texts = ids.map(id => world.message(peer, id, me).text);
    world.chat(peer, me).reports.push({ reason, comment, texts });
    return { _: 'reportResultReported' };
  },
};
