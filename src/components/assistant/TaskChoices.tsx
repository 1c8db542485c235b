import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AI_LANGUAGES,
  DRAFT_INTENTS,
  DRAFT_REGISTERS,
  SUMMARY_SHAPES,
  type AiTask,
} from '../../types/ai';
import { Choices } from '../Choices';

interface Props {
  task: AiTask;
  onChange(change: Partial<AiTask>): void;
}

/** The language, and the chips that belong to the task's action. */
export function TaskChoices({ task, onChange }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'ai' });
  return (
    <View>
      <Choices
        label={t('pickers.lang')}
        values={AI_LANGUAGES}
        chosen={task.lang}
        nameOf={lang => t(`lang.${lang}`)}
        onChoose={lang => onChange({ lang })}
      />
      {task.action === 'summarise' && (
        <Choices
          label={t('pickers.shape')}
          values={SUMMARY_SHAPES}
          chosen={task.shape}
          nameOf={shape => t(`shape.${shape}`)}
          onChoose={shape => onChange({ shape })}
        />
      )}
      {task.action === 'draft' && (
        <>
          <Choices
            label={t('pickers.intent')}
            values={DRAFT_INTENTS}
            chosen={task.intent}
            nameOf={intent => t(`intent.${intent}`)}
            onChoose={intent => onChange({ intent })}
            onClear={() => onChange({ intent: undefined })}
          />
          <Choices
            label={t('pickers.register')}
            values={DRAFT_REGISTERS}
            chosen={task.register}
            nameOf={register =>
              t(`register.${register}`, { context: task.lang })
            }
            onChoose={register => onChange({ register })}
            onClear={() => onChange({ register: undefined })}
          />
        </>
      )}
    </View>
  );
}
