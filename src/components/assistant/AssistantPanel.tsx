import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { AI_INPUT_MAX_LENGTH } from '../../config/limits';
import { useStoreSelector } from '../../hooks/store';
import { useAssistant } from '../../hooks/useAssistant';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { AI_ACTIONS, type AiAction } from '../../types/ai';
import type { MessageRef } from '../../types/message';
import type { FormattedText } from '../../types/text';
import { hostOf } from '../../utils/ai/address';
import { Choices } from '../Choices';
import { Info, Scissors } from '../icons';
import { Note } from '../Note';
import { AnswerActions } from './AnswerActions';
import { AnswerCard } from './AnswerCard';
import { FailureNotice } from './FailureNotice';
import { SentRequest } from './SentRequest';
import { TaskChoices } from './TaskChoices';

interface Props {
  message: MessageRef;
  source: FormattedText;
  firstAction: AiAction;
  /** Absent while there is no composer to insert into. */
  onInsert?(text: string): void;
  onSettings(): void;
  onClose(): void;
}

/** The content of the result sheet. */
export function AssistantPanel({
  message,
  source,
  firstAction,
  ...exits
}: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'ai' });
  const styles = useStyles();
  const host = useStoreSelector(({ settings: { aiAccount } }) =>
    aiAccount ? hostOf(aiAccount.baseUrl) : '',
  );
  const assistant = useAssistant(message, source, firstAction);
  const { task, input, answer, output, needsConsent, choose } = assistant;
  return (
    <>
      <View style={styles.header}>
        <Choices
          isMain
          label={t('pickers.action')}
          values={AI_ACTIONS}
          chosen={task.action}
          nameOf={action => t(`action.${action}`)}
          onChoose={action => choose({ action })}
        />
      </View>
      <ScrollView contentContainerStyle={styles.body}>
        <TaskChoices task={task} onChange={choose} />
        {input.isCut && (
          <Note icon={Scissors}>
            {t('notes.cut', { count: AI_INPUT_MAX_LENGTH })}
          </Note>
        )}
        <AnswerCard source={source} assistant={assistant} host={host} />
        {output?.isDamaged && <Note icon={Info}>{t('notes.damaged')}</Note>}
        {task.action === 'draft' && !exits.onInsert && (
          <Note icon={Info}>{t('notes.noComposer')}</Note>
        )}
        <SentRequest task={task} text={input.text} />
      </ScrollView>
      <View style={styles.footer}>
        {/* Under a long partial answer it would be out of sight. */}
        {output && answer?.failure && !needsConsent && (
          <FailureNotice failure={answer.failure} host={host} />
        )}
        <AnswerActions assistant={assistant} {...exits} />
        <Text style={styles.disclaimer}>{t('disclaimer')}</Text>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  header: { paddingHorizontal: gutter.settings, paddingBottom: 6 },
  body: {
    gap: 6,
    flexGrow: 1,
    paddingHorizontal: gutter.settings,
    paddingBottom: 6,
  },
  footer: {
    gap: 10,
    paddingHorizontal: gutter.settings,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  disclaimer: { ...type.caption, color: colors.muted, textAlign: 'center' },
}));
