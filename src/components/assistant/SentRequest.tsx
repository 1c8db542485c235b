import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { describeAiRequest } from '../../redux/features/ai/answerThunks';
import { MIN_TOUCH_SIZE, font, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { AiTask } from '../../types/ai';
import { ChevronDown, ChevronRight } from '../icons';
import { Touchable } from '../Touchable';

export const SentRequest = memo(
  ({ task, text }: { task: AiTask; text: string }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const dispatch = useStoreDispatch();
    const [isShown, setIsShown] = useState(false);
    // This thunk only reads.
    const request = isShown && dispatch(describeAiRequest(task, text));
    const label = t(isShown ? 'ai.hideSent' : 'ai.showSent');
    const Chevron = isShown ? ChevronDown : ChevronRight;
    return (
      <View>
        <Touchable
          aria-label={label}
          onPress={() => setIsShown(!isShown)}
          style={styles.toggle}
        >
          <Text style={styles.label}>{label}</Text>
          <Chevron size={16} color={colors.accent} />
        </Touchable>
        {request && (
          <View style={styles.request}>
            <Text style={styles.code}>{request.url}</Text>
            <Text selectable style={styles.code}>
              {JSON.stringify(request.body, undefined, 2)}
            </Text>
            <Text style={styles.note}>{t('ai.sentNote')}</Text>
          </View>
        )}
      </View>
    );
  },
);

const useStyles = themedStyles(colors => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { ...type.section, color: colors.accent },
  request: {
    gap: 10,
    padding: 12,
    borderRadius: radius.medium,
    backgroundColor: colors.field,
  },
  code: { ...type.caption, fontFamily: font.code, color: colors.text },
  note: { ...type.caption, color: colors.muted },
}));
