import { Text, View } from 'react-native';
import { font, radius } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Bookmark, UserRound } from './icons';

interface Props {
  name: string;
  size: number;
  isSaved?: boolean;
  /** For an avatar that sits on the primary colour. */
  isRinged?: boolean;
}

export function Avatar({ name, size, isSaved, isRinged }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const initial = isSaved
    ? undefined
    : /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();
  const Glyph = isSaved ? Bookmark : UserRound;
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        isRinged && styles.ring,
        { width: size, height: size },
      ]}
    >
      {initial ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.initial,
            { fontSize: Math.round(Math.max(size * 0.37, 11)) },
          ]}
        >
          {initial}
        </Text>
      ) : (
        <Glyph color={colors.onPrimary} size={size * 0.44} />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 1.5, borderColor: colors.onPrimary },
  initial: { fontFamily: font.bold, color: colors.onPrimary },
}));
