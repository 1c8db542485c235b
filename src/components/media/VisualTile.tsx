import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, Text, View } from 'react-native';
import { useFile } from '../../hooks/useFile';
import { useMotion } from '../../hooks/useMotion';
import { useOnScreen } from '../../hooks/useOnScreen';
import { useTransfer } from '../../hooks/useTransfer';
import { centred, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Dimensions, Visual } from '../../types/media';
import type { SignedInRoutes } from '../../types/navigation';
import { isPicture } from '../../utils/media/content';
import { formatPlayTime } from '../../utils/time';
import { EyeOff, Flame, Play } from '../icons';
import { Touchable } from '../Touchable';
import { Disc } from './Disc';
import { MEDIA_WIDTH, type MediaProps } from './mediaProps';
import { Placeholder } from './Placeholder';
import { SilentVideo } from './SilentVideo';
import { TransferButton } from './TransferButton';

const COVER_ICONS = { spoiler: EyeOff, timed: Flame };

const Picture = ({ uri }: { uri: string }) => (
  <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} />
);

export const VisualTile = memo(
  ({ message, media, onMenu, ...frame }: MediaProps<Visual> & Dimensions) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { colors } = useTheme();
    const navigation = useNavigation<NavigationProp<SignedInRoutes>>();
    const { chatId, id } = message;
    const { kind, cover } = media;
    const isPhoto = kind === 'photo';
    const isRound = kind === 'roundVideo';
    const isOnScreen = useOnScreen(message);
    const isShown = isOnScreen && !cover;
    const loops = isRound || kind === 'gif';
    // With no thumbnail, the video's own first frame has to serve.
    const needsPlayer = isShown && (loops || !media.still);
    const still = useFile(cover ? undefined : media.still, isShown);
    const transfer = useTransfer(
      message,
      (isPhoto && media.still) || media.file,
      needsPlayer,
    );
    const motion = useMotion(needsPlayer);
    const isLooping = loops && motion.mayMove && transfer.uri !== undefined;
    const playerUri =
      isLooping || (motion.isSettled && !media.still)
        ? transfer.uri
        : undefined;

    const { status } = transfer;
    const needsButton =
      status !== 'ready' &&
      (status !== 'absent' || (isPhoto && !cover && !transfer.isAutomatic));
    const icon = cover ? COVER_ICONS[cover] : !isPhoto && !isLooping && Play;
    const disc = { size: 52, fill: colors.mediaVeil, ink: colors.onMedia };
    const notes = [
      cover && t(`media.cover.${cover}`),
      kind === 'gif' && t('attachment.gif'),
      (isRound || kind === 'video') && formatPlayTime(media.seconds ?? 0),
      frame.width > MEDIA_WIDTH / 2 &&
        status !== 'ready' &&
        (needsButton || !isPhoto) &&
        transfer.describe(),
    ].filter(Boolean);

    return (
      <View style={[styles.tile, isRound && styles.round, frame]}>
        <Touchable
          aria-label={t(`attachment.${kind}`)}
          accessibilityHint={t('media.openHint')}
          onPress={() =>
            // Its id changes when it has been sent, and the viewer would lose it.
            status === 'uploading'
              ? onMenu(id)
              : navigation.navigate('Viewer', { chatId, id })
          }
          onLongPress={() => onMenu(id)}
          style={styles.layer}
        >
          <Placeholder media={media} isOnScreen={isOnScreen} />
          {still.uri !== undefined && <Picture uri={still.uri} />}
          {playerUri !== undefined &&
            (isPicture(media) ? (
              isLooping && <Picture uri={playerUri} />
            ) : (
              <SilentVideo uri={playerUri} isPaused={!isLooping} />
            ))}
          <View style={[styles.layer, status === 'uploading' && styles.veil]}>
            {icon && !needsButton && <Disc icon={icon} {...disc} />}
          </View>
          {notes.length > 0 && (
            <Text style={[styles.note, isRound ? styles.foot : styles.corner]}>
              {notes.join(' · ')}
            </Text>
          )}
        </Touchable>
        {needsButton && <TransferButton transfer={transfer} {...disc} />}
      </View>
    );
  },
);

const useStyles = themedStyles(colors => ({
  tile: { ...centred, overflow: 'hidden', backgroundColor: colors.divider },
  round: { borderRadius: radius.full },
  layer: { ...centred, position: 'absolute', inset: 0 },
  veil: { backgroundColor: colors.uploadVeil },
  note: {
    ...type.time,
    position: 'absolute',
    maxWidth: '90%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 10,
    overflow: 'hidden',
    fontVariant: ['tabular-nums'],
    color: colors.onMedia,
    backgroundColor: colors.mediaVeil,
  },
  corner: { top: 6, left: 6 },
  foot: { bottom: 14 },
}));
