import { post, updatesView } from '../events';
import type { Chat, User } from '../model';
import { randomLong } from '../mtproto/crypto';
import { refuse } from '../rpcError';
import { pinnedMessageId, readStateView } from '../views/dialogs';
import {
  botInfoView,
  fullPhotoView,
  notifySettingsView,
  peersView,
  userView,
} from '../views/peers';
import type { Handlers } from './handlers';

const detailsView = (chat: Chat, me: User) => ({
  id: chat.id,
  about: chat.about,
  chatPhoto: fullPhotoView(chat.photo),
  notifySettings: notifySettingsView(chat, me),
  pinnedMsgId: pinnedMessageId(chat, me),
  botInfo: [...chat.members].flatMap(user => botInfoView(user) ?? []),
  availableReactions: chat.allowedReactions
    ? {
        _: 'chatReactionsSome' as const,
        reactions: chat.allowedReactions.map(emoticon => ({
          _: 'reactionEmoji' as const,
          emoticon,
        })),
      }
    : { _: 'chatReactionsAll' as const },
});

export const groups: Handlers = {
  'messages.createChat'({ users, title }, call) {
    const { world, me } = call;
    const invited = users.map(input => world.user(input, me));
    const members = [me, ...invited.filter(user => !user.refusesGroups)];
    const chat = world.addChat('group', members, { title });
    const action = {
      _: 'messageActionChatCreate' as const,
      title,
      users: members.map(user => user.id),
    };
    // TDLib wants an updateMessageID here although it sent no random id.
    const updates = post(call, chat, { action }, randomLong());
    return {
      _: 'messages.invitedUsers',
      updates: updatesView(me, chat, updates),
      missingInvitees: invited
        .filter(user => user.refusesGroups)
        .map(user => ({ _: 'missingInvitee', userId: user.id })),
    };
  },

  'messages.getFullChat'({ chatId }, { world, me }) {
    const chat = world.chat({ _: 'inputPeerChat', chatId }, me);
    return {
      _: 'messages.chatFull',
      ...peersView(me, [chat]),
      fullChat: {
        _: 'chatFull',
        ...detailsView(chat, me),
        participants: {
          _: 'chatParticipants',
          chatId,
          version: 1,
          participants: [...chat.members].map(user =>
            user === chat.creator
              ? { _: 'chatParticipantCreator', userId: user.id }
              : {
                  _: 'chatParticipant',
                  userId: user.id,
                  inviterId: chat.creator.id,
                  date: chat.date,
                },
          ),
        },
      },
    };
  },

  'messages.getChats'({ id: ids }, { world, me }) {
    const chats = ids.map(id => world.chatById(id));
    return { _: 'messages.chats', chats: peersView(me, chats).chats };
  },

  'channels.getChannels'({ id }, { world, me }) {
    const chats = id.map(input => world.chat(input, me));
    return { _: 'messages.chats', chats: peersView(me, chats).chats };
  },

  'channels.getFullChannel'({ channel }, { world, me }) {
    const chat = world.chat(channel, me);
    return {
      _: 'messages.chatFull',
      ...peersView(me, [chat]),
      fullChat: {
        _: 'channelFull',
        ...detailsView(chat, me),
        canViewParticipants: chat.kind === 'supergroup' || chat.creator === me,
        pts: chat.pts,
        participantsCount: chat.members.size,
        ...readStateView(chat, me),
      },
    };
  },

  'channels.getParticipants'(
    { channel, filter, offset, limit },
    { world, me },
  ) {
    const chat = world.chat(channel, me);
    const found = [...chat.members].filter(user => {
      if (filter._ === 'channelParticipantsAdmins')
        return user === chat.creator;
      if ('q' in filter && filter.q) {
        const names = ` ${user.firstName} ${user.lastName ?? ''} ${user.username ?? ''}`;
        return names.toLowerCase().includes(` ${filter.q.toLowerCase()}`);
      }
      return filter._ !== 'channelParticipantsBots' || user.botCommands;
    });
    const page = found.slice(offset, offset + limit);
    return {
      _: 'channels.channelParticipants',
      count: found.length,
      users: page.map(user => userView(user, me)),
      participants: page.map(user =>
        user === chat.creator
          ? {
              _: 'channelParticipantCreator',
              userId: user.id,
              adminRights: { _: 'chatAdminRights' },
            }
          : { _: 'channelParticipant', userId: user.id, date: chat.date },
      ),
    };
  },

  'channels.getParticipant'({ channel }, { world, me }) {
    const chat = world.chat(channel, me);
    if (!chat.members.has(me)) refuse(400, 'USER_NOT_PARTICIPANT');
    return {
      _: 'channels.channelParticipant',
      participant: {
        _: 'channelParticipantSelf',
        userId: me.id,
        inviterId: me.id,
        date: chat.date,
      },
      users: [userView(me, me)],
    };
  },
};
