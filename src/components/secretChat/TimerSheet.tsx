import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { TIMER_CHOICES } from '../../config/limits';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { describeTimer } from '../../i18n/describe';
import { selectTimer } from '../../redux/features/chats/chatsSelectors';
import { setTimer } from '../../redux/features/secretChats/secretChatsThunks';
import { gutter, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { SettingsRow } from '../settings/SettingsRow';
import { Sheet } from '../Sheet';

interface Props {
  chatId: number;
  isOpen: boolean;
  onClose(): void;
}

export function TimerSheet({ chatId, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const chosen = useStoreSelector(state => selectTimer(state, chatId));
  return (
    <Sheet isOpen={isOpen} label={t('timer.choose')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" style={styles.title}>
          {t('timer.title')}
        </Text>
        <Text style={styles.lead}>{t('timer.lead')}</Text>
        <View role="radiogroup">
          {TIMER_CHOICES.map((seconds, index) => (
            <SettingsRow
              key={seconds}
              label={describeTimer(t, seconds)}
              isChosen={seconds === chosen}
              hasDivider={index > 0}
              onPress={() => {
                onClose();
                if (seconds !== chosen) dispatch(setTimer(chatId, seconds));
              }}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}

const inset = { paddingHorizontal: gutter.settings };

const useStyles = themedStyles(colors => ({
  content: { gap: 4, paddingBottom: 8 },
  title: { ...type.title, ...inset, color: colors.text },
  lead: { ...type.body, ...inset, color: colors.muted },
}));
