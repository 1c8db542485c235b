import { ActivityIndicator, Text, View } from 'react-native';
import { useStoreDispatch } from '../../hooks/store';
import { useBusy } from '../../hooks/useBusy';
import { pressBotButton } from '../../redux/features/history/interactionThunks';
import { MIN_TOUCH_SIZE, centred, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { BotButton } from '../../types/bot';
import type { Message } from '../../types/message';
import type { TextFormat } from '../../types/text';
import { Touchable } from '../Touchable';

interface Props {
  message: Message;
  onLink(link: TextFormat): void;
}

function Key({ message, button, onLink }: Props & { button: BotButton }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const [isBusy, during] = useBusy();
  const press = () => during(dispatch(pressBotButton(message, button, onLink)));
  const isWaiting = isBusy && button.does === 'ask';
  return (
    <Touchable
      aria-label={button.label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={press}
      style={styles.key}
    >
      <Text style={[styles.label, isWaiting && styles.hidden]}>
        {button.label}
      </Text>
      {isWaiting && (
        <ActivityIndicator
          aria-hidden
          color={colors.icon}
          style={styles.spinner}
        />
      )}
    </Touchable>
  );
}

/** A bot's buttons, under its message or under the composer. */
export function BotButtons({
  rows,
  ...props
}: Props & { rows: BotButton[][] }) {
  const styles = useStyles();
  return rows.map((row, place) => (
    <View key={place} style={styles.row}>
      {row.map((button, index) => (
        <Key key={index} button={button} {...props} />
      ))}
    </View>
  ));
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', gap: 4, marginTop: 4 },
  key: {
    ...centred,
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 6,
    borderRadius: radius.medium,
    backgroundColor: colors.tint,
  },
  label: { ...type.section, color: colors.text, textAlign: 'center' },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute' },
}));
