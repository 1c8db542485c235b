import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { describeFailure } from '../../i18n/describe';
import { selectChat } from '../../redux/features/chats/chatsSelectors';
import { sendReport } from '../../redux/features/chats/chatsThunks';
import { toastShown } from '../../redux/features/toasts/toastsSlice';
import type { Report, ReportStep } from '../../types/chat';
import { failureOf } from '../../utils/failure';
import type { ButtonProps } from '../Button';
import { Confirmation } from '../Confirmation';
import { ErrorText } from '../ErrorText';
import { Field } from '../Field';

interface Props extends Pick<Report, 'chatId' | 'messageId'> {
  onClose(): void;
}

/** Telegram sets the questions, and may take a report with none, so the user is asked first. */
export function ReportFlow({ onClose, ...subject }: Props) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const isSpam = useStoreSelector(
    state => selectChat(state, subject.chatId)?.canReportSpam,
  );
  const [step, setStep] = useState<ReportStep>();
  const [comment, setComment] = useState('');
  const [busyLabel, setBusyLabel] = useState<string>();
  const [error, setError] = useState<string>();

  const sending = (label: string, answer?: Partial<Report>): ButtonProps => ({
    label,
    isBusy: busyLabel === label,
    isDisabled: busyLabel !== undefined,
    async onPress() {
      setBusyLabel(label);
      setError(undefined);
      try {
        const next = await dispatch(sendReport({ ...subject, ...answer }));
        if (next.name !== 'done') return setStep(next);
        dispatch(toastShown({ success: 'reported' }));
        onClose();
      } catch (thrown) {
        setError(describeFailure(t, failureOf(thrown)));
      } finally {
        setBusyLabel(undefined);
      }
    },
  });

  function question() {
    const warning = error ? (
      <ErrorText>{error}</ErrorText>
    ) : (
      t('report.warning')
    );
    switch (step?.name) {
      case 'choice':
        return {
          title: step.title,
          warning,
          choices: step.options.map(({ id, text }) => ({
            ...sending(text, { optionId: id }),
            kind: 'quiet' as const,
          })),
        };
      case 'comment':
        return {
          title: t('report.details'),
          warning: (
            <Field
              label={t('report.comment', {
                context: step.isOptional ? 'optional' : undefined,
              })}
              autoCapitalize="sentences"
              autoCorrect
              value={comment}
              onChangeText={setComment}
              error={error}
            />
          ),
          choices: [
            {
              ...sending(t('report.send'), {
                optionId: step.optionId,
                comment,
              }),
              isDisabled: !step.isOptional && comment.trim() === '',
            },
          ],
        };
      case 'message':
        return {
          title: t('report.whichMessage'),
          warning: t('report.needsMessage'),
          choices: [],
        };
      default: {
        const kind = isSpam ? 'spam' : undefined;
        return {
          title: t('report.confirm', {
            context: subject.messageId ? 'message' : kind,
          }),
          warning,
          choices: [sending(t('chatAction.report'))],
        };
      }
    }
  }

  return <Confirmation {...question()} onCancel={onClose} />;
}
