import type * as Td from 'tdlib-types';
import type { Invite, LinkTarget } from '../../../types/discovery';
import { FailureError } from '../../../utils/failure';
import type { Request } from './connection';
import { allowNotFound } from './errors';

const toInvite = (link: string, info: Td.chatInviteLinkInfo): Invite => ({
  link,
  chatId: info.chat_id,
  title: info.title,
  about: info.description,
  isChannel: info.type._ === 'inviteLinkChatTypeChannel',
  memberCount: info.member_count,
  needsApproval: info.creates_join_request,
});

export async function resolveLink(
  request: Request,
  link: string,
): Promise<LinkTarget | undefined> {
  const type = await request({ _: 'getInternalLinkType', link }).catch(
    allowNotFound,
  );
  const chatNamed = async (username: string) =>
    (await request({ _: 'searchPublicChat', username })).id;

  switch (type?._) {
    case 'internalLinkTypePublicChat':
      return { chatId: await chatNamed(type.chat_username) };
    case 'internalLinkTypeBotStart':
      return {
        chatId: await chatNamed(type.bot_username),
        startParameter: type.start_parameter,
      };
    case 'internalLinkTypeUserPhoneNumber': {
      const user = await request({
        _: 'searchUserByPhoneNumber',
        phone_number: type.phone_number,
      }).catch(allowNotFound);
      if (!user) throw new FailureError({ reason: 'noSuchNumber' });
      await request({ _: 'createPrivateChat', user_id: user.id });
      return { chatId: user.id };
    }
    case 'internalLinkTypeMessage': {
      const { chat_id, message } = await request({
        _: 'getMessageLinkInfo',
        url: type.url,
      });
      if (!chat_id) throw new FailureError({ reason: 'chatClosed' });
      if (!message) throw new FailureError({ reason: 'messageGone' });
      return { chatId: message.chat_id, messageId: message.id };
    }
    case 'internalLinkTypeChatInvite': {
      const { invite_link } = type;
      return toInvite(
        invite_link,
        await request({ _: 'checkChatInviteLink', invite_link }),
      );
    }
    default:
      return undefined;
  }
}
