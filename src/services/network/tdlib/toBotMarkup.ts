import type * as Td from 'tdlib-types';
import type { BotButton, BotKeyboard } from '../../../types/bot';
import { hiddenLinkTo } from './toFormattedText';

function toButton({
  text: label,
  type,
}: Td.inlineKeyboardButton | Td.keyboardButton): BotButton {
  switch (type._) {
    case 'keyboardButtonTypeText':
      return { label, does: 'say' };
    case 'inlineKeyboardButtonTypeCallback':
      return { label, does: 'ask', data: type.data };
    case 'inlineKeyboardButtonTypeCopyText':
      return { label, does: 'copy', text: type.text };
    case 'inlineKeyboardButtonTypeUser':
      return { label, does: 'open', link: { mentions: type.user_id } };
    // A login address opens as a plain link, which tells the site nothing about the user.
    case 'inlineKeyboardButtonTypeLoginUrl':
    case 'inlineKeyboardButtonTypeUrl': {
      const link = hiddenLinkTo(type.url);
      if (link) return { label, does: 'open', link };
    }
  }
  return { label, does: 'unsupported' };
}

export const toButtons = (markup?: Td.ReplyMarkup) =>
  markup?._ === 'replyMarkupInlineKeyboard'
    ? markup.rows.map(row => row.map(toButton))
    : undefined;

export function toKeyboard(markup?: Td.ReplyMarkup): BotKeyboard | undefined {
  if (markup?._ === 'replyMarkupForceReply')
    return { rows: [], isOneTime: true };
  return markup?._ === 'replyMarkupShowKeyboard'
    ? {
        rows: markup.rows.map(row => row.map(toButton)),
        isOneTime: markup.one_time,
      }
    : undefined;
}
