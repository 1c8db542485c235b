import type { Chat, ChatListName } from '../../../types/chat';
import { countWhile } from '../../../utils/countWhile';
import { lookUp, type Table } from '../../../utils/table';

const orderIn = (list: ChatListName, chat?: Chat) =>
  chat?.list === list ? chat.order : '0';

/** Orders exceed what a number can tell apart, so they are compared as digits. */
function ranksAbove(a: Chat, b: Chat) {
  if (a.order.length !== b.order.length) return a.order.length > b.order.length;
  return a.order === b.order ? a.id > b.id : a.order > b.order;
}

const placeOf = (chat: Chat, ids: number[], chats: Table<Chat>) =>
  countWhile(ids, id => ranksAbove(lookUp(chats, id) ?? chat, chat));

/** The ids of a list with `chat` in its new place. `chats` still holds its old record. */
export function withChatPlaced(
  list: ChatListName,
  ids: number[],
  chats: Table<Chat>,
  chat: Chat,
) {
  const before = lookUp(chats, chat.id);
  const [from, to] = [orderIn(list, before), orderIn(list, chat)];
  if (from === to) return ids;
  const next = ids.slice();
  if (before && from !== '0') next.splice(placeOf(before, next, chats), 1);
  if (to !== '0') next.splice(placeOf(chat, next, chats), 0, chat.id);
  return next;
}
