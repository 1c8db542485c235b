import type * as Td from 'tdlib-types';
import type { LastSeen, Membership, User } from '../../../types/chat';
import { chatOfSecret, chatOfSupergroup } from './chatIds';
import { toAvatar } from './toFile';

const USER_KINDS: Record<Td.UserType['_'], User['kind']> = {
  userTypeRegular: 'person',
  userTypeBot: 'bot',
  userTypeDeleted: 'deleted',
  userTypeUnknown: 'deleted',
};

const SECRET_STANDINGS: Record<
  Td.SecretChatState['_'],
  Membership['standing']
> = {
  secretChatStatePending: 'secretPending',
  secretChatStateReady: 'member',
  secretChatStateClosed: 'secretClosed',
};

const LAST_SEEN: Record<
  Exclude<Td.UserStatus['_'], 'userStatusOffline'>,
  LastSeen
> = {
  userStatusOnline: 'online',
  userStatusRecently: 'recently',
  userStatusLastWeek: 'thisWeek',
  userStatusLastMonth: 'thisMonth',
  userStatusEmpty: 'longAgo',
};

export const toLastSeen = (status: Td.UserStatus) =>
  status._ === 'userStatusOffline'
    ? status.was_online * 1000
    : LAST_SEEN[status._];

export const toUser = (user: Td.user): User => ({
  id: user.id,
  kind: user.is_support ? 'service' : USER_KINDS[user.type._],
  firstName: user.first_name,
  fullName: `${user.first_name} ${user.last_name}`.trim(),
  username: user.usernames?.active_usernames[0],
  phone: user.phone_number,
  photo: toAvatar(user.profile_photo),
  lastSeen: toLastSeen(user.status),
});

function toStanding(
  status: Td.ChatMemberStatus,
  isChannel: boolean,
): Membership['standing'] {
  switch (status._) {
    case 'chatMemberStatusCreator':
      return status.is_member ? 'admin' : 'notMember';
    case 'chatMemberStatusAdministrator':
      return !isChannel || status.rights.can_post_messages
        ? 'admin'
        : 'readOnly';
    case 'chatMemberStatusMember':
      return isChannel ? 'readOnly' : 'member';
    case 'chatMemberStatusRestricted':
      if (!status.is_member) return 'notMember';
      return status.permissions.can_send_basic_messages
        ? 'member'
        : 'restricted';
    default:
      return 'notMember';
  }
}

function toEntry(group: Td.supergroup): Membership['entry'] {
  const isPublic =
    group.usernames?.active_usernames.length || group.has_linked_chat;
  if (!isPublic || group.status._ === 'chatMemberStatusBanned')
    return undefined;
  return group.join_by_request ? 'byRequest' : 'open';
}

export function toMembership(
  peer: Td.basicGroup | Td.supergroup | Td.secretChat,
): Membership {
  switch (peer._) {
    case 'basicGroup':
      return {
        chatId: -peer.id,
        memberCount: peer.member_count,
        standing: peer.is_active ? toStanding(peer.status, false) : 'notMember',
      };
    case 'supergroup':
      return {
        chatId: chatOfSupergroup(peer.id),
        memberCount: peer.member_count,
        standing: toStanding(peer.status, peer.is_channel),
        username: peer.usernames?.active_usernames[0],
        entry: toEntry(peer),
      };
    case 'secretChat':
      return {
        chatId: chatOfSecret(peer.id),
        memberCount: 0,
        standing: SECRET_STANDINGS[peer.state._],
        keyHash: peer.key_hash,
      };
  }
}
