import type * as Td from 'tdlib-types';
import type { Poll } from '../../../types/poll';

export function toPoll(poll: Td.poll): Poll {
  const quiz = poll.type._ === 'pollTypeQuiz' ? poll.type : undefined;
  const options = poll.options.map((option, index) => ({
    index,
    text: option.text.text,
    percent: option.vote_percentage,
    isChosen: option.is_chosen,
    isPending: option.is_being_chosen,
    isCorrect: Boolean(quiz?.correct_option_ids.includes(index)),
  }));
  const placeOf = (index: number) => poll.option_order.indexOf(index);
  const isOpen = !poll.is_closed && !poll.vote_restriction_reason;
  const hasVoted = options.some(option => option.isChosen);
  const isSettled = hasVoted || poll.is_closed;
  return {
    kind: 'poll',
    question: poll.question.text,
    options: options.sort(
      (a, b) => placeOf(a.index) - placeOf(b.index) || a.index - b.index,
    ),
    voterCount: poll.total_voter_count,
    isAnonymous: poll.is_anonymous,
    isQuiz: quiz !== undefined,
    isClosed: poll.is_closed,
    isRestricted: /Country|Membership|Other/.test(
      poll.vote_restriction_reason?._ ?? '',
    ),
    allowsMany: poll.allows_multiple_answers,
    showsResults: isSettled && poll.can_see_results,
    canVote: isOpen && !hasVoted && !options.some(option => option.isPending),
    canRetract: isOpen && hasVoted && poll.allows_revoting,
    explanation: (isSettled && quiz?.explanation.text) || undefined,
  };
}
