import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { toggleReaction } from '../../redux/features/history/interactionThunks';
import { font, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Message } from '../../types/message';
import { inColour } from '../../utils/text';
import { Sparkles } from '../icons';
import { Touchable } from '../Touchable';

/** Brings a pill up to the height of a thumb. */
const HIT_SLOP = { top: 8, bottom: 8 };

export function Reactions({ message }: { message: Message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  return (
    <View style={[styles.pills, message.isOutgoing && styles.outgoing]}>
      {message.reactions?.map(({ emoji, count, isChosen }) => (
        <Touchable
          key={emoji ?? ''}
          role="checkbox"
          aria-checked={isChosen}
          aria-label={t('chat.reaction', {
            emoji: emoji ?? t('chat.otherReactions'),
            count,
          })}
          accessibilityHint={t('chat.reactionHint')}
          hitSlop={HIT_SLOP}
          disabled={!emoji}
          onPress={() => emoji && dispatch(toggleReaction(message, emoji))}
          style={[styles.pill, isChosen && styles.chosen]}
        >
          {emoji ? (
            <Text style={styles.emoji}>{inColour(emoji)}</Text>
          ) : (
            <Sparkles size={14} color={colors.muted} />
          )}
          <Text style={styles.count}>{t('common.number', { count })}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    maxWidth: '83%',
    marginTop: 4,
  },
  outgoing: { justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 28,
    paddingHorizontal: 8,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
  emoji: { fontSize: 14, color: colors.text },
  count: {
    ...type.caption,
    fontFamily: font.medium,
    fontVariant: ['tabular-nums'],
    color: colors.text,
  },
}));
