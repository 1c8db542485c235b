import {
  POLL_OPTIONS_MAX,
  POLL_OPTION_MAX_LENGTH,
  POLL_QUESTION_MAX_LENGTH,
} from '../config/limits';
import type { NewPoll } from '../types/poll';
import { countCharacters } from './text';

export const POLL_MODES = ['single', 'many', 'quiz'] as const;

export interface PollForm {
  question: string;
  /** Blank ones are left out of the poll. */
  options: string[];
  mode: (typeof POLL_MODES)[number];
  isAnonymous: boolean;
  correctIndex?: number;
}

export interface PollProblem {
  /** A number is an option's index. */
  at: 'question' | 'answer' | number;
  reason: 'noQuestion' | 'tooFew' | 'repeated' | 'tooLong' | 'noAnswer';
  /** By how many characters it is too long. */
  count?: number;
}

export const BLANK_POLL: PollForm = {
  question: '',
  options: ['', ''],
  mode: 'single',
  isAnonymous: true,
};

/** Filling the last field offers another. */
export function withOption(options: string[], index: number, text: string) {
  const next = options.map((old, each) => (each === index ? text : old));
  return next.at(-1) && next.length < POLL_OPTIONS_MAX ? [...next, ''] : next;
}

/** The poll, or the first thing that is wrong with it. */
export function readPoll(form: PollForm): NewPoll | PollProblem {
  const question = form.question.trim();
  if (!question) return { at: 'question', reason: 'noQuestion' };
  const excess = countCharacters(question) - POLL_QUESTION_MAX_LENGTH;
  if (excess > 0) return { at: 'question', reason: 'tooLong', count: excess };

  const typed = form.options.map(text => text.trim());
  for (const [at, text] of typed.entries()) {
    const count = countCharacters(text) - POLL_OPTION_MAX_LENGTH;
    if (count > 0) return { at, reason: 'tooLong', count };
    if (text && typed.indexOf(text) < at) return { at, reason: 'repeated' };
  }
  const options = typed.filter(Boolean);
  if (options.length < 2) return { at: typed.indexOf(''), reason: 'tooFew' };

  const { isAnonymous, mode } = form;
  const poll = { question, options, isAnonymous, allowsMany: mode === 'many' };
  if (mode !== 'quiz') return poll;
  const correctIndex = options.indexOf(typed[form.correctIndex ?? -1]);
  return correctIndex < 0
    ? { at: 'answer', reason: 'noAnswer' }
    : { ...poll, correctIndex };
}
