import { Text, View } from 'react-native';
import { font, type } from '../../theme/tokens';
import { themedStyles } from '../../theme/useTheme';
import { Touchable } from '../Touchable';

interface Props {
  title: string;
  heading?: string;
  body: string;
  bodyLines: number;
  isOutgoing: boolean;
  hint?: string;
  onPress?(): void;
  onLongPress(): void;
}

/** Inside a bubble: the message that it answers, or the page that it links to. */
export function InsetCard({
  title,
  heading,
  body,
  bodyLines,
  isOutgoing,
  hint,
  onPress,
  onLongPress,
}: Props) {
  const styles = useStyles();
  const ink = isOutgoing && styles.outgoingInk;
  const frame = [styles.card, isOutgoing && styles.outgoing];
  const words = (
    <>
      <Text numberOfLines={1} style={[styles.title, ink]}>
        {title}
      </Text>
      {heading ? (
        <Text numberOfLines={2} style={[styles.heading, ink]}>
          {heading}
        </Text>
      ) : null}
      {body ? (
        <Text numberOfLines={bodyLines} style={[styles.body, ink]}>
          {body}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) return <View style={frame}>{words}</View>;
  return (
    <Touchable
      role="link"
      accessibilityHint={hint}
      onPress={onPress}
      onLongPress={onLongPress}
      style={frame}
    >
      {words}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    minWidth: 120,
    marginVertical: 4,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 8,
    borderLeftWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  outgoing: {
    borderColor: colors.onBubbleOut,
    backgroundColor: colors.quoteOut,
  },
  title: { ...type.caption, fontFamily: font.bold, color: colors.accent },
  heading: { ...type.section, color: colors.text },
  body: { ...type.caption, color: colors.muted },
  outgoingInk: { color: colors.onBubbleOut },
}));
