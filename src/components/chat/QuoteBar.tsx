import { Text, View } from 'react-native';
import { font, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { IconButton } from '../IconButton';
import { X } from '../icons';

interface Props {
  title: string;
  line: string;
  cancelLabel: string;
  onCancel(): void;
}

/** Above the composer: the message being edited or replied to. */
export function QuoteBar({ title, line, cancelLabel, onCancel }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text numberOfLines={1} style={styles.line}>
          {line}
        </Text>
      </View>
      <IconButton
        icon={X}
        label={cancelLabel}
        color={colors.muted}
        size={16}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  words: {
    flex: 1,
    alignSelf: 'stretch',
    paddingLeft: 10,
    paddingVertical: 6,
    borderLeftWidth: 3,
    borderColor: colors.icon,
  },
  title: { ...type.caption, fontFamily: font.bold, color: colors.accent },
  line: { ...type.caption, color: colors.muted },
}));
