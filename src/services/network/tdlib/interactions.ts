import type { InteractionsClient } from '../NetworkClient';
import type { Request } from './connection';
import { asTarget } from './inputs';
import { hiddenLinkTo } from './toFormattedText';

export const createInteractionsClient = (
  request: Request,
): InteractionsClient => ({
  async pinMessage(message, reach) {
    await request({
      _: 'pinChatMessage',
      ...asTarget(message),
      only_for_self: reach === 'me',
      disable_notification: reach !== 'everyone',
    });
  },
  async unpinMessage(message) {
    await request({ _: 'unpinChatMessage', ...asTarget(message) });
  },
  async getAllowedReactions(message) {
    const allowed = await request({
      _: 'getMessageAvailableReactions',
      ...asTarget(message),
    });
    if (allowed.unavailability_reason) return [];
    const emoji = [
      ...allowed.top_reactions,
      ...allowed.recent_reactions,
      ...allowed.popular_reactions,
    ].flatMap(({ type, needs_premium }) =>
      type._ === 'reactionTypeEmoji' && !needs_premium ? type.emoji : [],
    );
    return [...new Set(emoji)];
  },
  async setReaction(message, emoji, isChosen) {
    await request({
      _: isChosen ? 'addMessageReaction' : 'removeMessageReaction',
      ...asTarget(message),
      reaction_type: { _: 'reactionTypeEmoji', emoji },
    });
  },
  async askBot(message, data) {
    const { text, url } = await request({
      _: 'getCallbackQueryAnswer',
      ...asTarget(message),
      payload: { _: 'callbackQueryPayloadData', data },
    });
    return { text, link: hiddenLinkTo(url) };
  },
  async dismissKeyboard(message) {
    await request({ _: 'deleteChatReplyMarkup', ...asTarget(message) });
  },
});
