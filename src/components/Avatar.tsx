import { Image, Text, View } from 'react-native';
import { useStoreSelector } from '../hooks/store';
import { useFile } from '../hooks/useFile';
import { selectPhoto } from '../redux/features/peers/peersSelectors';
import { centred, font, radius } from '../theme/tokens';
import { themedStyles, useTheme } from '../theme/useTheme';
import type { MediaFile } from '../types/media';
import { Bookmark, UserRound, type Icon } from './icons';

interface Props {
  name: string;
  size: number;
  /** The user or chat whose photo covers the initial. */
  peerId?: number;
  isSaved?: boolean;
  /** Makes it stand for an action, not a person. */
  icon?: Icon;
  /** For an avatar that sits on the primary colour. */
  isRinged?: boolean;
}

function Photo({ file }: { file: MediaFile }) {
  const styles = useStyles();
  const { uri } = useFile(file, true);
  return (
    uri !== undefined && (
      <Image aria-hidden source={{ uri }} style={styles.photo} />
    )
  );
}

export function Avatar({ name, size, peerId, isSaved, icon, isRinged }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const photo = useStoreSelector(state =>
    peerId && !isSaved ? selectPhoto(state, peerId) : undefined,
  );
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
          color={icon ? colors.icon : colors.onPrimary}
          size={size * 0.44}
        />
      )}
      {photo && <Photo file={photo} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    ...centred,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  photo: { position: 'absolute', inset: 0, borderRadius: radius.full },
  tinted: { backgroundColor: colors.tint },
  ring: { borderWidth: 1.5, borderColor: colors.onPrimary },
  initial: { fontFamily: font.bold, color: colors.onPrimary },
}));
