import { Text, View } from 'react-native';
import { font, radius } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Bookmark, UserRound, type Icon } from './icons';

interface Props {
  name: string;
  size: number;
  isSaved?: boolean;
  /** Makes it stand for an action, not a person. */
  icon?: Icon;
  /** For an avatar that sits on the primary colour. */
  isRinged?: boolean;
}

export function Avatar({ name, size, isSaved, icon, isRinged }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const initial =
    icon || isSaved ? undefined : /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase();
  const Glyph = icon ?? (isSaved ? Bookmark : UserRound);
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        icon && styles.tinted,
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
        <Glyph
          color={icon ? colors.primary : colors.onPrimary}
          size={size * 0.44}
        />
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
  tinted: { backgroundColor: colors.tint },
  ring: { borderWidth: 1.5, borderColor: colors.onPrimary },
  initial: { fontFamily: font.bold, color: colors.onPrimary },
}));
