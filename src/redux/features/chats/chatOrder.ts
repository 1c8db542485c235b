import type { Chat, ChatListName } from '../../../types/chat';
import { countWhile } from '../../../utils/countWhile';
import { lookUp, type Table } from '../../../utils/table';

export const orderIn = (list: ChatListName, chat?: Chat) =>
  chat?.list === list ? chat.order : '0';

/** Orders exceed what a number can tell apart, so they are compared as digits. */
function ranksAbove(a: Chat, b: Chat) {
  if (a.order.length !== b.order.length) return a.order.length > b.order.length;
  return a.order === b.order ? a.id > b.id : a.order > b.order;
}

interface Move {
  chat: Chat;
  from: Chat['order'];
}

/** The ids of a list with each moved chat in its new place. */
export function withChatsPlaced(
  list: ChatListName,
  ids: number[],
  chats: Table<Chat>,
  moves: Move[],
) {
  const leaving = new Set(
    moves.flatMap(({ chat, from }) => (from === '0' ? [] : chat.id)),
  );
  const others = leaving.size > 0 ? ids.filter(id => !leaving.has(id)) : ids;
  const arrivals = moves
    .map(({ chat }) => chat)
    .filter(chat => orderIn(list, chat) !== '0')
    .sort((a, b) => (ranksAbove(a, b) ? -1 : 1));
  const pieces = [];
  let start = 0;
  for (const chat of arrivals) {
    const place = countWhile(others, id =>
      ranksAbove(lookUp(chats, id) ?? chat, chat),
    );
    pieces.push(others.slice(start, place), chat.id);
    start = place;
  }
  return pieces.flat().concat(others.slice(start));
}
