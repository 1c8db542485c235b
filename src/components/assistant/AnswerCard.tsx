import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Assistant } from '../../hooks/useAssistant';
import { radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { FormattedText } from '../../types/text';
import { withSpoilersMasked } from '../../utils/runs';
import { oneLine } from '../../utils/text';
import { Lock } from '../icons';
import { Note } from '../Note';
import { AccessNote } from './AccessNote';
import { AnswerText } from './AnswerText';
import { FailureNotice } from './FailureNotice';

interface Props {
  assistant: Assistant;
  host: string;
}

/** The answer, or why there is none. */
function Content({ assistant, host }: Props) {
  const { t } = useTranslation('translation', { keyPrefix: 'ai' });
  const styles = useStyles();
  const { colors } = useTheme();
  const { access, answer, output, needsConsent } = assistant;
  useAnnouncement(answer?.state === 'done' ? t('ready') : undefined);

  if (needsConsent) {
    return (
      <>
        <Text role="heading" style={styles.question}>
          {t('secret.title')}
        </Text>
        <Note icon={Lock} tone="text">
          {t('secret.warning', { host })}
        </Note>
      </>
    );
  }
  if (!answer)
    return access === 'open' && <Text style={styles.status}>{t('idle')}</Text>;
  if (output) return <AnswerText key={answer.id} output={output} />;
  if (answer.failure)
    return <FailureNotice failure={answer.failure} host={host} />;
  return (
    <View style={styles.waiting}>
      <ActivityIndicator color={colors.icon} aria-hidden />
      <Text style={styles.status}>{t(`waiting.${answer.task.action}`)}</Text>
    </View>
  );
}

export function AnswerCard({
  source,
  ...content
}: Props & { source: FormattedText }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text numberOfLines={1} style={styles.original}>
        {oneLine(withSpoilersMasked(source))}
      </Text>
      <View style={styles.rule} />
      <Content {...content} />
      <AccessNote access={content.assistant.access} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexGrow: 1,
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.large,
    backgroundColor: colors.field,
  },
  original: { ...type.preview, color: colors.muted },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  question: { ...type.name, color: colors.text },
  waiting: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  status: { ...type.reading, flexShrink: 1, color: colors.muted },
}));
