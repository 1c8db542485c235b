import type { tl } from '@mtcute/core';
import { broadcast, updatesView } from '../events';
import type { Message, Poll, Update, User } from '../model';
import type { Out } from '../mtproto/tl';
import { refuse } from '../rpcError';
import { pollView } from '../views/messages';
import type { World } from '../world';
import type { Call, Handlers } from './handlers';

export interface PollSeed
  extends
    Pick<Poll, 'correctAnswers' | 'solution'>,
    Pick<
      Out<tl.RawPoll>,
      'closed' | 'multipleChoice' | 'publicVoters' | 'revotingDisabled'
    > {
  question: string;
  options: string[];
  /** For each member, in the chat's order, the indexes that they chose. */
  votes?: number[][];
}

const optionAt = (index: number) => Buffer.from(String(index));
const plain = (text: string) => ({ _: 'textWithEntities', text }) as const;

export function createPoll(
  world: World,
  {
    question,
    options,
    correctAnswers,
    solution,
    votes = [],
    ...flags
  }: PollSeed,
  members: User[] = [],
): Poll {
  return {
    correctAnswers,
    solution,
    options: options.map((_, index) => optionAt(index)),
    votes: new Map(
      votes.flatMap((chosen, place) =>
        chosen.length ? [[members[place], chosen.map(optionAt)]] : [],
      ),
    ),
    definition: {
      ...flags,
      _: 'poll',
      id: BigInt(world.nextId()),
      quiz: Boolean(correctAnswers),
      question: plain(question),
      answers: options.map((text, index) => ({
        _: 'pollAnswer',
        text: plain(text),
        option: optionAt(index),
      })),
    },
  };
}

const pollIn = ({ poll }: Message) => poll ?? refuse(400, 'MESSAGE_ID_INVALID');

const pollUpdate = (message: Message, user: User): Update => ({
  _: 'updateMessagePoll',
  pollId: pollIn(message).definition.id,
  ...pollView(pollIn(message), user),
});

const announce = (call: Call, message: Message) =>
  broadcast(call, message.chat, user => pollUpdate(message, user));

export function closePoll(call: Call, message: Message) {
  pollIn(message).definition.closed = true;
  return announce(call, message);
}

export const polls: Handlers = {
  'messages.sendVote'({ peer, msgId, options }, call) {
    const message = call.world.message(peer, msgId, call.me);
    const { votes } = pollIn(message);
    if (options.length) votes.set(call.me, options);
    else votes.delete(call.me);
    return announce(call, message);
  },

  'messages.getPollResults'({ peer, msgId }, { world, me }) {
    const message = world.message(peer, msgId, me);
    return updatesView(me, message.chat, [pollUpdate(message, me)]);
  },
};
