import { useLayoutEffect, useMemo, useState } from 'react';
import { selectAiAccess, selectAnswer } from '../redux/features/ai/aiSelectors';
import { answerAbandoned } from '../redux/features/ai/answersSlice';
import {
  requestAnswer,
  showAnswer,
  stopAnswer,
} from '../redux/features/ai/answerThunks';
import type { AiAction, AiTask } from '../types/ai';
import type { MessageRef } from '../types/message';
import type { FormattedText } from '../types/text';
import { toAiInput } from '../utils/ai/input';
import { toAiOutput } from '../utils/ai/output';
import { useStoreDispatch, useStoreSelector } from './store';

/** Leaves out the choices that belong to another action. */
function toTask({ action, lang, shape, intent, register }: AiTask): AiTask {
  const styles = {
    translate: {},
    summarise: { shape },
    draft: { intent, register },
  };
  return { action, lang, ...styles[action] };
}

/** What the result sheet shows for one message. Only a tap ever sends a request. */
export function useAssistant(
  { chatId, id }: MessageRef,
  source: FormattedText,
  firstAction: AiAction,
) {
  const dispatch = useStoreDispatch();
  const message = useMemo(() => ({ chatId, id }), [chatId, id]);
  const lang = useStoreSelector(state => state.settings.aiLanguage);
  const [choices, setChoices] = useState<AiTask>({
    action: firstAction,
    lang,
    shape: 'short',
  });
  const [wantsRetry, setWantsRetry] = useState(false);
  const task = useMemo(() => toTask(choices), [choices]);
  const input = useMemo(
    () => toAiInput(source, task.action),
    [source, task.action],
  );
  const access = useStoreSelector(state => selectAiAccess(state, message));
  const answer = useStoreSelector(state => selectAnswer(state, message, task));

  useLayoutEffect(() => {
    dispatch(showAnswer(message, task));
    return () => {
      dispatch(answerAbandoned());
    };
  }, [dispatch, message, task]);

  return {
    task,
    input,
    access,
    answer,
    output: answer?.text
      ? toAiOutput(source, input, answer.text, answer.state === 'done')
      : undefined,
    needsConsent: access === 'onConsent' && (!answer || wantsRetry),
    choose(change: Partial<AiTask>) {
      setWantsRetry(false);
      setChoices({ ...choices, ...change });
    },
    retry() {
      setWantsRetry(access === 'onConsent');
      dispatch(requestAnswer(message, task));
    },
    consent() {
      setWantsRetry(false);
      dispatch(requestAnswer(message, task, true));
    },
    stop: () => answer && dispatch(stopAnswer(answer.id)),
  };
}

export type Assistant = ReturnType<typeof useAssistant>;
