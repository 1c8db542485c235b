import type { tl } from '@mtcute/core';
import type { Content } from '../model';
import type { Out } from '../mtproto/tl';

const rowsOf = <Seed>(
  rows: Seed[][],
  view: (seed: Seed) => Out<tl.TypeKeyboardButton>,
) =>
  rows.map(row => ({
    _: 'keyboardButtonRow' as const,
    buttons: row.map(view),
  }));

export function markupView({
  buttons,
  keyboard,
}: Content): Out<tl.TypeReplyMarkup> | undefined {
  if (keyboard === 'forceReply') return { _: 'replyKeyboardForceReply' };
  if (keyboard) {
    return {
      _: 'replyKeyboardMarkup',
      singleUse: keyboard.isOneTime,
      rows: rowsOf(keyboard.rows, text => ({ _: 'keyboardButton', text })),
    };
  }
  return (
    buttons && {
      _: 'replyInlineMarkup',
      rows: rowsOf(buttons, ({ text, url }) =>
        url
          ? { _: 'keyboardButtonUrl', text, url }
          : { _: 'keyboardButtonCallback', text, data: Buffer.from(text) },
      ),
    }
  );
}
