import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { DiscardPrompt } from '../components/DiscardPrompt';
import { ErrorText } from '../components/ErrorText';
import { Field } from '../components/Field';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { SettingsPage } from '../components/settings/SettingsPage';
import { SettingsRow } from '../components/settings/SettingsRow';
import { useStoreDispatch, useStoreSelector } from '../hooks/store';
import { describeFailure } from '../i18n/describe';
import { sendPoll } from '../redux/features/attachments/pollThunks';
import { selectChat } from '../redux/features/chats/chatsSelectors';
import type { ScreenProps } from '../types/navigation';
import {
  BLANK_POLL,
  POLL_MODES,
  readPoll,
  withOption,
  type PollForm,
  type PollProblem,
} from '../utils/pollForm';

const PROSE = { autoCapitalize: 'sentences', autoCorrect: true } as const;

export function NewPollScreen({ navigation, route }: ScreenProps<'NewPoll'>) {
  const { chatId } = route.params;
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isChannel = useStoreSelector(
    state => selectChat(state, chatId)?.type === 'channel',
  );
  const [form, setForm] = useState(BLANK_POLL);
  const [error, setError] = useState<{ at: PollProblem['at']; text: string }>();
  const [stage, setStage] = useState<'writing' | 'sending' | 'sent'>('writing');
  // Not until DiscardPrompt has let go.
  useEffect(() => {
    if (stage === 'sent') navigation.goBack();
  }, [stage, navigation]);

  const errorAt = (at: PollProblem['at']) =>
    error?.at === at ? error.text : undefined;

  function change(changes: Partial<PollForm>) {
    setError(undefined);
    setForm({ ...form, ...changes });
  }

  async function submit() {
    const poll = readPoll(form);
    if ('at' in poll) {
      const { at, reason, count = 0 } = poll;
      const text =
        reason === 'tooLong'
          ? t('composer.tooLong', { count })
          : t(`newPoll.problem.${reason}`);
      setError({ at, text });
      return;
    }
    setStage('sending');
    const failure = await dispatch(sendPoll(chatId, poll));
    setStage(failure ? 'writing' : 'sent');
    if (failure) setError({ at: 'answer', text: describeFailure(t, failure) });
  }

  const lastError = errorAt('answer');
  return (
    <SettingsPage title={t('newPoll.title')}>
      <SettingsGroup holds="content">
        <Field
          {...PROSE}
          label={t('newPoll.question')}
          value={form.question}
          error={errorAt('question')}
          onChangeText={question => change({ question })}
        />
        {form.options.map((value, index, options) => (
          <Field
            {...PROSE}
            key={index}
            label={t('newPoll.option', { place: index + 1 })}
            hint={index === options.length - 1 ? t('newPoll.optionsHint') : ''}
            value={value}
            error={errorAt(index)}
            onChangeText={text =>
              change({ options: withOption(options, index, text) })
            }
          />
        ))}
      </SettingsGroup>
      <SettingsGroup holds="choices" title={t('newPoll.kind')}>
        {POLL_MODES.map((mode, index) => (
          <SettingsRow
            key={mode}
            label={t(`newPoll.modes.${mode}`)}
            isChosen={mode === form.mode}
            hasDivider={index > 0}
            onPress={() => change({ mode })}
          />
        ))}
      </SettingsGroup>
      {form.mode === 'quiz' && form.options.some(text => text.trim()) && (
        <SettingsGroup holds="choices" title={t('poll.correct')}>
          {form.options.map(
            (label, index) =>
              label.trim() !== '' && (
                <SettingsRow
                  key={index}
                  label={label}
                  isChosen={index === form.correctIndex}
                  hasDivider={index > 0}
                  onPress={() => change({ correctIndex: index })}
                />
              ),
          )}
        </SettingsGroup>
      )}
      {!isChannel && (
        <SettingsGroup holds="rows">
          <SettingsRow
            label={t('newPoll.anonymous')}
            summary={t('newPoll.anonymousHint')}
            isOn={form.isAnonymous}
            onPress={() => change({ isAnonymous: !form.isAnonymous })}
          />
        </SettingsGroup>
      )}
      <SettingsGroup holds="content">
        {lastError !== undefined && <ErrorText>{lastError}</ErrorText>}
        <Button
          label={t('newPoll.create')}
          isBusy={stage !== 'writing'}
          onPress={submit}
        />
      </SettingsGroup>
      <DiscardPrompt
        hasChanges={
          stage !== 'sent' &&
          [form.question, ...form.options].some(text => text.trim())
        }
        warning={t('newPoll.discardWarning')}
      />
    </SettingsPage>
  );
}
