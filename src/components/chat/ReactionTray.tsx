import { useTranslation } from 'react-i18next';
import { ScrollView, Text } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import {
  hasChosen,
  toggleReaction,
} from '../../redux/features/history/interactionThunks';
import { MIN_TOUCH_SIZE, centred, gutter, radius } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { inColour } from '../../utils/text';
import { Touchable } from '../Touchable';

interface Props {
  message: Message;
  allowed: string[];
  layout: 'row' | 'grid';
  onDone(): void;
}

export function ReactionTray({ message, allowed, layout, onDone }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  return (
    <ScrollView
      horizontal={layout === 'row'}
      showsHorizontalScrollIndicator={false}
      style={layout === 'row' && styles.pill}
      contentContainerStyle={styles[layout]}
    >
      {allowed.map(emoji => (
        <Touchable
          key={emoji}
          aria-label={t(
            hasChosen(message, emoji) ? 'menu.unreact' : 'menu.reactWith',
            { emoji },
          )}

          onPress={() => {
            onDone();
            dispatch(toggleReaction(message, emoji));
          }}
          style={[styles.choice, hasChosen(message, emoji) && styles.chosen]}
        >
          <Text style={styles.emoji}>{inColour(emoji)}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    flexGrow: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  row: { padding: 4, gap: 2 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    padding: gutter.list,
    paddingTop: 6,
  },
  choice: {
    ...centred,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.full,
  },
  chosen: {
    borderWidth: 1,
    borderColor: colors.icon,
    backgroundColor: colors.tint,
  },
  emoji: { fontSize: 24, color: colors.text },
}));
