import type { Chat } from '../../../types/chat';
import { countWhile } from '../../../utils/countWhile';
import { lookUp, type Table } from '../../../utils/table';

const isListed = (chat?: Chat): chat is Chat =>
  chat !== undefined && chat.order !== '0';

/** Orders exceed what a number can tell apart, so they are compared as digits. */
function ranksAbove(a: Chat, b: Chat) {
  if (a.order.length !== b.order.length) return a.order.length > b.order.length;
  return a.order === b.order ? a.id > b.id : a.order > b.order;
}

const placeOf = (chat: Chat, listed: number[], chats: Table<Chat>) =>
  countWhile(listed, id => ranksAbove(lookUp(chats, id) ?? chat, chat));

/** The list with `chat` in its new place. `chats` still holds its old record. */
export function withChatPlaced(
  listed: number[],
  chats: Table<Chat>,
  chat: Chat,
) {
  const before = lookUp(chats, chat.id);
  if ((before?.order ?? '0') === chat.order) return listed;
  const next = listed.slice();
  if (isListed(before)) next.splice(placeOf(before, next, chats), 1);
  if (isListed(chat)) next.splice(placeOf(chat, next, chats), 0, chat.id);
  return next;
}
