import type * as Td from 'tdlib-types';
import { PINS_MAX, SEARCH_PAGE_SIZE } from '../../../config/limits';
import type { SearchPage } from '../../../types/message';
import type { HistoryClient } from '../NetworkClient';
import { isSecretChat } from './chatIds';
import type { Request } from './connection';
import { toMessage } from './toMessage';

/** The lowest id that TDLib accepts. It takes 0 to mean the latest message. */
const BEFORE_FIRST_MESSAGE = 1;
const SHARE_OF_NEWER = { older: 0, around: 0.5, newer: 1 };

const toMessages = ({ messages }: Td.messages) =>
  messages.flatMap(message => (message ? toMessage(message) : []));

function toSearchPage(
  found: Td.foundMessages | Td.foundChatMessages,
): SearchPage {
  const next =
    found._ === 'foundMessages'
      ? found.next_offset
      : found.next_from_message_id;
  return {
    // Secret messages of the same second come in any order.
    ids: found.messages.map(message => message.id).sort((a, b) => b - a),
    total: found.total_count,
    nextCursor: next ? String(next) : undefined,
  };
}

export const createHistoryClient = (request: Request): HistoryClient => ({
  async getHistory(page, limit) {
    await request(
      {
        _: 'getChatHistory',
        chat_id: page.chatId,
        from_message_id:
          page.anchorId === 0 ? BEFORE_FIRST_MESSAGE : page.anchorId,
        offset: -Math.floor(limit * SHARE_OF_NEWER[page.direction]),
        limit,
        only_local: page.isLocal,
      },
      found => ({ type: 'historyPage', ...page, messages: toMessages(found) }),
    );
  },
  async getMessages(chatId, ids) {
    await request(
      { _: 'getMessages', chat_id: chatId, message_ids: ids },
      found => ({
        type: 'messagesFetched',
        chatId,
        ids,
        messages: toMessages(found),
      }),
    );
  },
  async findPins(chatId) {
    await request(
      {
        _: 'searchChatMessages',
        chat_id: chatId,
        filter: { _: 'searchMessagesFilterPinned' },
        limit: PINS_MAX,
      },
      found => ({ type: 'pinsFound', chatId, ids: toSearchPage(found).ids }),
    );
  },
  async searchMessages({ chatId: chat_id, query, cursor }) {
    const search = { chat_id, query, limit: SEARCH_PAGE_SIZE };
    // A secret chat is searched on the device: its words must not reach the server.
    return toSearchPage(
      await (isSecretChat(chat_id)
        ? request({ _: 'searchSecretMessages', ...search, offset: cursor })
        : request({
            _: 'searchChatMessages',
            ...search,
            from_message_id: Number(cursor ?? 0),
          })),
    );
  },
  async markViewed(chat_id, message_ids) {
    await request({
      _: 'viewMessages',
      chat_id,
      message_ids,
      source: { _: 'messageSourceChatHistory' },
    });
  },
});
