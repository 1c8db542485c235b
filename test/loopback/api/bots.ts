// A bot answers from the script in its profile.
import { post, revise, updatesView } from '../events';
import type { Chat } from '../model';
import { refuse } from '../rpcError';
import type { Handlers } from './handlers';

export function letBotsAnswer(chat: Chat, text: string) {
  for (const bot of chat.members) {
    const answer = bot.botScript?.find(({ when }) =>
      [when, `${when}@${bot.username}`].includes(text),
    );
    // After the sender has had its own answer, as on a real network.
    if (answer) setImmediate(() => post({ me: bot }, chat, answer.says));
  }
}

export const bots: Handlers = {
  'messages.startBot'({ bot, randomId, startParam }, call) {
    const { world, me } = call;
    const chat = world.privateChat(me, world.user(bot, me));
    letBotsAnswer(chat, `/start ${startParam}`);
    return updatesView(
      me,
      chat,
      post(call, chat, { text: '/start' }, randomId),
    );
  },

  'messages.getBotCallbackAnswer'({ peer, msgId, data }, { world, me }) {
    const message = world.message(peer, msgId, me);
    const bot = message.from;
    const answer =
      bot.botScript?.find(({ when }) => when === data?.toString()) ??
      refuse(400, 'BOT_RESPONSE_TIMEOUT');
    revise({ me: bot }, message, { buttons: undefined, ...answer.says });
    return { _: 'messages.botCallbackAnswer', message: answer.notice };
  },
};
