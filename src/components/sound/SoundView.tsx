import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useInk } from '../../hooks/useInk';
import { useOnScreen } from '../../hooks/useOnScreen';
import { useTransfer } from '../../hooks/useTransfer';
import {
  seekPlayback,
  selectPlayback,
  togglePlayback,
} from '../../redux/features/sound/playbackThunks';
import { MIN_TOUCH_SIZE, radius, type } from '../../theme/tokens';
import type { Sound } from '../../types/media';
import { formatPlayTime } from '../../utils/time';
import { Pause, Play } from '../icons';
import { Disc } from '../media/Disc';
import type { MediaProps } from '../media/mediaProps';
import { TransferButton } from '../media/TransferButton';
import { Touchable } from '../Touchable';
import { SeekBar } from './SeekBar';

export function SoundView({ message, media, onMenu }: MediaProps<Sound>) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const ink = useInk(message.isOutgoing);
  const isVoice = media.kind === 'voice';
  const isOnScreen = useOnScreen(message);
  const transfer = useTransfer(message, media.file, isVoice && isOnScreen);
  const playback = useStoreSelector(state => selectPlayback(state, message));
  const isPlaying = playback !== undefined && playback.status !== 'paused';
  const position = (playback?.positionMs ?? 0) / 1000;
  const disc = { size: MIN_TOUCH_SIZE, fill: ink.fill, ink: ink.onFill };
  const color = { color: ink.text };
  const openMenu = () => onMenu(message.id);

  // Play stays put while a short note downloads, or a tap meant for it would cancel.
  const isCancellable =
    transfer.status === 'uploading' ||
    (transfer.status === 'downloading' && !transfer.isAutomatic);
  const length = formatPlayTime(media.seconds);
  const time = playback
    ? t('sound.progress', { done: formatPlayTime(position), length })
    : length;
  const notes =
    isCancellable || transfer.status === 'failed'
      ? [transfer.describe()]
      : [time, !isVoice && media.performer];

  return (
    <View
      role="group"
      aria-label={t(`attachment.${media.kind}`)}
      style={styles.row}
    >
      {isCancellable ? (
        <TransferButton transfer={transfer} {...disc} />
      ) : (
        <Touchable
          aria-label={t(isPlaying ? 'sound.pause' : 'sound.play')}
          accessibilityHint={t(`attachment.${media.kind}`)}
          onPress={() => dispatch(togglePlayback(message, media))}
          onLongPress={openMenu}
        >
          <Disc
            icon={isPlaying ? Pause : Play}
            progress={transfer.progress}
            {...disc}
          />
        </Touchable>
      )}
      <View style={styles.body}>
        {!isVoice && (
          <Text numberOfLines={1} style={[type.name, color]}>
            {media.name}
          </Text>
        )}
        <SeekBar
          waveform={isVoice ? media.waveform : undefined}
          position={position}
          length={media.seconds}
          color={ink.fill}
          onSeek={to => dispatch(seekPlayback(message, media, to * 1000))}
          onLongPress={openMenu}
        />
        <View style={styles.notes}>
          <Text numberOfLines={1} style={[styles.time, color]}>
            {notes.filter(Boolean).join(' · ')}
          </Text>
          {isVoice && !message.isOpened && (
            <View
              accessible
              role="img"
              aria-label={t('sound.unheard')}
              style={[styles.dot, { backgroundColor: ink.fill }]}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  body: { flex: 1, gap: 2 },
  notes: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { ...type.time, flexShrink: 1, fontVariant: ['tabular-nums'] },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
