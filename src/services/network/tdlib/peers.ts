import type * as Td from 'tdlib-types';
import { MEMBERS_SHOWN, SUGGESTIONS_MAX } from '../../../config/limits';
import type { Member } from '../../../types/chat';
import type { PeersClient } from '../NetworkClient';
import type { Request } from './connection';

const ROLES: Partial<Record<Td.ChatMemberStatus['_'], Member['role']>> = {
  chatMemberStatusCreator: 'owner',
  chatMemberStatusAdministrator: 'admin',
};

interface FullInfo {
  description: string;
  bot_commands: Omit<Td.botCommands, '_'>[];
}

async function getFullInfo(
  request: Request,
  chat_id: number,
): Promise<FullInfo> {
  const { type } = await request({ _: 'getChat', chat_id });
  if (type._ === 'chatTypeBasicGroup')
    return request({
      _: 'getBasicGroupFullInfo',
      basic_group_id: type.basic_group_id,
    });
  if (type._ === 'chatTypeSupergroup')
    return request({
      _: 'getSupergroupFullInfo',
      supergroup_id: type.supergroup_id,
    });
  const { user_id } = type;
  const { bio, bot_info: bot } = await request({
    _: 'getUserFullInfo',
    user_id,
  });
  return {
    description: bot?.short_description ?? bio?.text ?? '',
    bot_commands: bot ? [{ bot_user_id: user_id, commands: bot.commands }] : [],
  };
}

export const createPeersClient = (request: Request): PeersClient => ({
  async findChatWith(peer, options) {
    const chat = await (typeof peer === 'string'
      ? request({ _: 'searchPublicChat', username: peer })
      : request({
          _: 'createPrivateChat',
          user_id: peer,
          force: options?.isLocal,
        }));
    return chat.id;
  },
  getAbout: async chatId => (await getFullInfo(request, chatId)).description,
  async getCommands(chatId) {
    const { bot_commands } = await getFullInfo(request, chatId);
    return bot_commands.flatMap(({ bot_user_id: botId, commands }) =>
      commands.map(({ command: name, description }) => ({
        botId,
        name,
        description,
      })),
    );
  },
  async searchMembers({ chatId: chat_id, query, purpose }) {
    const { members } = await request({
      _: 'searchChatMembers',
      chat_id,
      query,
      ...(purpose === 'mention'
        ? { limit: SUGGESTIONS_MAX, filter: { _: 'chatMembersFilterMention' } }
        : { limit: MEMBERS_SHOWN }),
    });
    return members.flatMap(({ member_id: member, status }) =>
      member._ === 'messageSenderUser'
        ? { userId: member.user_id, role: ROLES[status._] }
        : [],
    );
  },
});
