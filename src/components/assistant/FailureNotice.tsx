import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AI_ANSWER_MAX_LENGTH, AI_PATIENCE_MS } from '../../config/limits';
import { type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { AiFailure } from '../../types/ai';
import { ErrorText } from '../ErrorText';

export function FailureNotice({
  failure: { reason, status },
  host,
}: {
  failure: AiFailure;
  host: string;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const facts = {
    host,
    seconds: AI_PATIENCE_MS / 1000,
    size: AI_ANSWER_MAX_LENGTH,
  };
  const advice = t(`ai.failure.${reason}.advice`, facts);
  return (
    <View style={styles.notice}>
      <ErrorText style={[type.name, reason === 'stopped' && styles.calm]}>
        {t(`ai.failure.${reason}.title`, facts)}
      </ErrorText>
      <Text style={styles.advice}>
        {status ? t('ai.status', { advice, status }) : advice}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  notice: { gap: 2 },
  calm: { color: colors.text },
  advice: { ...type.preview, color: colors.muted },
}));
