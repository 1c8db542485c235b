import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useLookup } from '../../hooks/useLookup';
import { describeContent } from '../../i18n/describe';
import { jumpTo } from '../../redux/features/history/historyThunks';
import { fetchAbilities } from '../../redux/features/history/messageThunks';
import { selectPins } from '../../redux/features/references/referencesSelectors';
import { MIN_TOUCH_SIZE, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { oneLine } from '../../utils/text';
import { IconButton } from '../IconButton';
import { Pin, X } from '../icons';
import { MessageGuard } from '../MessageGuard';
import { Sheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { UnpinPrompt } from './MessagePrompts';

/** Each tap goes to the pin on show, and puts the one before it in its place. */
function Bar({ pins }: { pins: Message[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const [visitedId, setVisitedId] = useState(Infinity);
  const [askedAboutId, setAskedAboutId] = useState<number>();
  const stopAsking = () => setAskedAboutId(undefined);
  const [newestId, setNewestId] = useState(pins[0].id);
  if (pins[0].id !== newestId) {
    setNewestId(pins[0].id);
    setVisitedId(Infinity);
  }
  const pin = pins.find(({ id }) => id < visitedId) ?? pins[0];
  const abilities = useLookup(fetchAbilities, {
    chatId: pin.chatId,
    id: pin.id,
  });
  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={t('pins.hint')}
        onPress={() => {
          setVisitedId(pin.id);
          dispatch(jumpTo(pin));
        }}
        style={styles.target}
      >
        <Pin size={18} color={colors.icon} />
        <View style={styles.words}>
          <Text numberOfLines={1} style={styles.title}>
            {t('pins.title', {
              count: pins.length,
              place: pins.indexOf(pin) + 1,
            })}
          </Text>
          <Text numberOfLines={1} style={styles.line}>
            {oneLine(describeContent(t, pin.content))}
          </Text>
        </View>
      </Touchable>
      {abilities.result?.canPin && (
        <IconButton
          icon={X}
          label={t('pins.unpinThis')}
          color={colors.muted}
          size={18}
          onPress={() => setAskedAboutId(pin.id)}
        />
      )}
      <Sheet
        isOpen={askedAboutId === pin.id}
        label={t('pins.confirmUnpin')}
        onClose={stopAsking}
      >
        <UnpinPrompt message={pin} onClose={stopAsking} />
      </Sheet>
    </View>
  );
}

export const PinnedBar = memo(({ chatId }: { chatId: number }) => {
  const pins = useStoreSelector(
    state => selectPins(state, chatId),
    shallowEqual,
  );
  return (
    pins.length > 0 && (
      <MessageGuard message={pins[0]}>
        <Bar pins={pins} />
      </MessageGuard>
    )
  );
});

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 17,
    paddingRight: 8,
    paddingVertical: 7,
  },
  words: { flex: 1 },
  title: { ...type.captionStrong, color: colors.accent },
  line: { ...type.preview, color: colors.text, textAlign: 'left' },
}));
