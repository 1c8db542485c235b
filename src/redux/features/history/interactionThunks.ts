import { ANSWER_PATIENCE_MS } from '../../../config/limits';
import type { BotButton } from '../../../types/bot';
import type { Message, MessageRef, PinReach } from '../../../types/message';
import type { TextFormat } from '../../../types/text';
import { withPatience } from '../../../utils/failure';
import { ignore } from '../../../utils/ignore';
import type { AppThunk } from '../../types';
import { isGroup, selectChat } from '../chats/chatsSelectors';
import { copyText } from '../device/deviceThunks';
import { toastShown } from '../toasts/toastsSlice';
import { toastOnFailure } from '../toasts/toastsThunks';
import { sendTapped } from './messageThunks';

export const pinMessage = (message: MessageRef, reach: PinReach) =>
  toastOnFailure(({ network }) => network.pinMessage(message, reach));

export const unpinMessage = (message: MessageRef) =>
  toastOnFailure(({ network }) => network.unpinMessage(message));

export const fetchAllowedReactions =
  (message: MessageRef): AppThunk<Promise<string[]>> =>
  (_dispatch, _, { network }) =>
    network.getAllowedReactions(message);

export const hasChosen = ({ reactions = [] }: Message, emoji: string) =>
  reactions.some(each => each.emoji === emoji && each.isChosen);

export const toggleReaction = (message: Message, emoji: string) =>
  toastOnFailure(({ network }) =>
    network.setReaction(message, emoji, !hasChosen(message, emoji)),
  );

export const dismissKeyboard =
  (message: MessageRef): AppThunk =>
  (_dispatch, _, { network }) => {
    // Refused only when the bot has already replaced it.
    network.dismissKeyboard(message).catch(ignore);
  };

export const pressBotButton =
  (
    message: Message,
    button: BotButton,
    follow: (link: TextFormat) => void,
  ): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    switch (button.does) {
      case 'open':
        return follow(button.link);
      case 'copy':
        return dispatch(copyText(button.text));
      case 'unsupported':
        return dispatch(
          toastShown({ failure: { reason: 'unsupportedButton' } }),
        );
      case 'say': {
        // In a group, a bot hears only commands and replies to its own messages.
        const replyToId = isGroup(selectChat(getState(), message.chatId))
          ? message.id
          : undefined;
        const isSent = await dispatch(
          sendTapped(message.chatId, { text: button.label, replyToId }),
        );
        return (
          isSent &&
          message.keyboard?.isOneTime &&
          dispatch(dismissKeyboard(message))
        );
      }
      case 'ask':
        return dispatch(
          toastOnFailure(async ({ network }) => {
            const { text, link } = await withPatience(
              network.askBot(message, button.data),
              ANSWER_PATIENCE_MS,
            );
            if (text) dispatch(toastShown({ botSays: text }));
            if (link) follow(link);
          }),
        );
    }
  };
