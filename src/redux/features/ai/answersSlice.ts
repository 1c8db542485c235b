// The assistant's answers, newest first. They are held nowhere but here.
import { createAction } from '@reduxjs/toolkit';
import { AI_ANSWERS_KEPT } from '../../../config/limits';
import type { AiFailure, AiTask } from '../../../types/ai';
import type { MessageRef } from '../../../types/message';
import type { NetworkEvent } from '../../../types/networkEvent';
import type { FormattedText } from '../../../types/text';
import { isSameText, wordsIn } from '../../../utils/runs';
import { mirrorReducer } from '../../networkEvents';
import { aiAccountSet } from '../settings/settingsSlice';

interface Question {
  id: string;
  message: MessageRef;
  /** What the message said when it was asked about. */
  source: FormattedText;
  task: AiTask;
}

interface Progress {
  state: 'loading' | 'done' | 'error';
  /** As the model wrote it, markers included. */
  text: string;
  failure?: AiFailure;
}

export type Answer = Question & Progress;

export const answerRequested = createAction<Question>('answers/requested');
export const answerProgressed = createAction<
  { id: string } & Partial<Progress>
>('answers/progressed');
export const answerAbandoned = createAction('answers/abandoned');

function keeping(answers: Answer[], isKept: (answer: Answer) => boolean) {
  return answers.every(isKept) ? answers : answers.filter(isKept);
}

const finished = (answers: Answer[]) =>
  keeping(answers, answer => answer.state === 'done');

function onEvent(answers: Answer[], event: NetworkEvent): Answer[] {
  if (event.type === 'messagesDeleted') {
    return keeping(
      answers,
      ({ message }) =>
        message.chatId !== event.chatId || !event.ids.includes(message.id),
    );
  }
  // Content also changes when a link preview or an upload arrives.
  if (event.type === 'messageChanged' && event.changes.content) {
    return keeping(
      answers,
      ({ message, source }) =>
        message.chatId !== event.chatId ||
        message.id !== event.id ||
        isSameText(source, wordsIn(event.changes.content)),
    );
  }
  return event.type === 'messageSettled'
    ? onEvent(answers, {
        type: 'messagesDeleted',
        chatId: event.chatId,
        ids: [event.oldId],
      })
    : answers;
}

export const answersReducer = mirrorReducer<Answer[]>(
  [],
  onEvent,
  (answers, action) => {
    if (answerRequested.match(action)) {
      const answer: Answer = { ...action.payload, state: 'loading', text: '' };
      return [answer, ...finished(answers)].slice(0, AI_ANSWERS_KEPT);
    }
    if (answerProgressed.match(action)) {
      const [newest, ...older] = answers;
      return isAwaited(answers, action.payload.id)
        ? [{ ...newest, ...action.payload }, ...older]
        : answers;
    }
    if (answerAbandoned.match(action)) return finished(answers);
    return aiAccountSet.match(action) ? [] : answers;
  },
);

/** Only the newest answer can be under way. */
export function isAwaited(answers: Answer[], id: string) {
  const newest = answers.at(0);
  return newest?.id === id && newest.state === 'loading';
}
