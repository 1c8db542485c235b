import { setTimeout as sleep } from 'node:timers/promises';
import {
  closeChat,
  openChat,
  reportVisible,
} from '../../src/redux/features/history/historyThunks';
import { toggleReaction } from '../../src/redux/features/history/interactionThunks';
import {
  deleteMessage,
  editText,
  saveDraft,
  sendDraft,
} from '../../src/redux/features/history/messageThunks';
import { UNWRITTEN_MS } from './ledger';

const sentIn = ({ phone, chat }) =>
  phone.app.messages(chat.id).filter(each => each.sendState === 'sent');
const anyMessage = turn => turn.pick(sentIn(turn).slice(-20));
const ownMessage = turn =>
  turn.pick(
    sentIn(turn)
      .slice(-20)
      .filter(each => each.isOutgoing && turn.ledger.sendOf(each.content.text)),
  );

async function send({ phone, chat, ledger }, replyToId) {
  const entry = ledger.newSend(phone, chat);
  ledger.drafts.delete(chat);
  expect(
    await phone.app.dispatch(
      sendDraft(chat.id, { text: entry.text, replyToId }),
    ),
  ).toBeUndefined();
  entry.acceptedAt = Date.now();
}

async function draft({ phone, chat, ledger, number }) {
  const text = `draft ${number}`;
  expect(
    await phone.app.dispatch(saveDraft(chat.id, { text })),
  ).toBeUndefined();
  ledger.drafts.set(chat, { text, acceptedAt: Date.now() });
}

export function expectDraftsKept(phone, ledger) {
  for (const chat of phone.chats) {
    const saved = ledger.drafts.get(chat);
    if (saved && !saved.mayBeGone)
      expect(phone.recordOf(chat).draft?.text).toBe(saved.text);
  }
}

async function kill({ phone, ledger }) {
  ledger.noteKill(phone);
  await phone.module.stop('SIGKILL');
  await phone.start();
}

/** Each has its weight. */
export const USES = {
  send: [40, turn => send(turn)],
  reply: [8, turn => send(turn, anyMessage(turn)?.id)],
  draft: [14, draft],
  edit: [
    8,
    turn => {
      const message = ownMessage(turn);
      if (message)
        turn.phone.app.dispatch(
          editText(message, `${message.content.text} e${turn.number}`),
        );
    },
  ],
  delete: [
    5,
    turn => {
      const message = ownMessage(turn);
      if (!message) return;
      turn.ledger.sendOf(message.content.text).mayBeGone = true;
      turn.phone.app.dispatch(deleteMessage(message, true));
    },
  ],
  react: [
    5,
    turn => {
      const message = anyMessage(turn);
      if (message) turn.phone.app.dispatch(toggleReaction(message, '👍'));
    },
  ],
  read: [
    12,
    turn => {
      const id = sentIn(turn).at(-1)?.id;
      if (id)
        turn.phone.app.dispatch(
          reportVisible(turn.chat.id, { oldest: id, newest: id }),
        );
    },
  ],
  reopen: [
    3,
    ({ phone, chat }) => {
      phone.app.dispatch(closeChat(chat.id));
      phone.app.dispatch(openChat(chat.id));
    },
  ],
  recover: [
    5,
    async ({ phone, server }) => {
      await server.setOutage(false);
      if (phone.connectivity === 'none') phone.connect('wifi');
    },
  ],
};

export const FAULTS = {
  offline: ({ phone }) => phone.connect('none'),
  outage: ({ server }) => server.setOutage(true),
  async droppedMidSend(turn) {
    await send(turn);
    await turn.server.setOutage(true);
    await turn.server.setOutage(false);
  },
  floodWait: ({ phone, server }) =>
    server.refuseNext({
      phone: phone.user.phone,
      method: 'messages.sendMessage',
      code: 420,
      text: 'FLOOD_WAIT_1',
    }),
  async killedAtOnce(turn) {
    await send(turn);
    await kill(turn);
  },
  /** The server takes the message, but its answer finds nobody. */
  async killedMidSend(turn) {
    await turn.server.setLatency(UNWRITTEN_MS + 200);
    await send(turn);
    await draft(turn);
    await sleep(UNWRITTEN_MS + 50);
    await Promise.all([kill(turn), turn.server.setLatency(0)]);
  },
};
