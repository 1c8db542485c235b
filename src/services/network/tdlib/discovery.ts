import type * as Td from 'tdlib-types';
import { CHAT_PAGE_SIZE } from '../../../config/limits';
import { FailureError } from '../../../utils/failure';
import type { DiscoveryClient } from '../NetworkClient';
import type { Request } from './connection';
import { resolveLink } from './resolveLink';

function toJoinedChat(result: Td.ChatJoinResult) {
  switch (result._) {
    case 'chatJoinResultSuccess':
      return result.chat_id;
    case 'chatJoinResultRequestSent':
      return undefined;
    case 'chatJoinResultDeclined':
      throw new FailureError({ reason: 'joinDeclined' });
    case 'chatJoinResultGuardBotApprovalRequired':
      throw new FailureError({ reason: 'joinUnsupported' });
  }
}

export function createDiscoveryClient(request: Request): DiscoveryClient {
  // TDLib remembers a failed search as having found nothing, so a retry must differ.
  let padding = '';
  async function askServer(search: Promise<Td.chats>) {
    try {
      return (await search).chat_ids;
    } catch (error) {
      padding += ' ';
      throw error;
    }
  }

  return {
    async searchChats(query, where) {
      const limit = CHAT_PAGE_SIZE;
      return where === 'device'
        ? (await request({ _: 'searchChats', query, limit })).chat_ids
        : askServer(
            request({
              _: 'searchChatsOnServer',
              query: query + padding,
              limit,
            }),
          );
    },
    searchPublic: query =>
      askServer(request({ _: 'searchPublicChats', query: query + padding })),
    resolveLink: link => resolveLink(request, link),
    joinChat: async chat =>
      toJoinedChat(
        await (typeof chat === 'string'
          ? request({ _: 'joinChatByInviteLink', invite_link: chat })
          : request({ _: 'joinChat', chat_id: chat })),
      ),
    async createGroup(title, user_ids) {
      const { chat_id, failed_to_add_members: failed } = await request({
        _: 'createNewBasicGroupChat',
        title,
        user_ids,
      });
      return {
        chatId: chat_id,
        missingIds: failed.failed_to_add_members.map(each => each.user_id),
      };
    },
    async startBot(botId, parameter) {
      await request({
        _: 'sendBotStartMessage',
        bot_user_id: botId,
        chat_id: botId,
        parameter,
      });
    },
  };
}
