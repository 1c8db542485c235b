import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useLinks } from '../../hooks/useLinks';
import { type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { AiOutput } from '../../utils/ai/output';
import { EyeOff } from '../icons';
import { LinkPrompt } from '../LinkPrompt';
import { RichText } from '../RichText';
import { Touchable } from '../Touchable';

export function AnswerText({ output }: { output: AiOutput }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const links = useLinks();
  const [isUncovered, setIsUncovered] = useState(false);

  if (output.isCovered && !isUncovered) {
    return (
      <Touchable
        aria-label={t('ai.uncover')}
        accessibilityHint={t('ai.covered')}
        onPress={() => setIsUncovered(true)}
        style={styles.cover}
      >
        <EyeOff size={22} color={colors.muted} />
        <Text style={styles.reason}>{t('ai.covered')}</Text>
        <Text style={styles.uncover}>{t('ai.uncover')}</Text>
      </Touchable>
    );
  }
  return (
    <>
      <RichText
        runs={output.runs}
        style={styles.text}
        accent={colors.accent}
        inset={colors.surface}
        onLink={links.follow}
      />
      <LinkPrompt links={links} />
    </>
  );
}

const useStyles = themedStyles(colors => ({
  text: { ...type.reading, color: colors.text },
  cover: {
    alignItems: 'center',
    gap: 4,
    flexGrow: 1,
    justifyContent: 'center',
  },
  reason: { ...type.preview, color: colors.muted },
  uncover: { ...type.name, color: colors.accent },
}));
