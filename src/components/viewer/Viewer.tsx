import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { StatusBar, Text, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useFile } from '../../hooks/useFile';
import { useTransfer } from '../../hooks/useTransfer';
import { deviceChanged } from '../../redux/features/device/deviceSlice';
import { selectCanExport } from '../../redux/features/files/filesSelectors';
import { download, markOpened } from '../../redux/features/files/filesThunks';
import { playbackEnded } from '../../redux/features/sound/playbackSlice';
import { centred, radius, type } from '../../theme/tokens';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { Visual } from '../../types/media';
import type { Message } from '../../types/message';
import { isPicture } from '../../utils/media/content';
import { TransferButton } from '../media/TransferButton';
import { FullMedia } from './FullMedia';
import { ViewerBar } from './ViewerBar';

interface Props {
  message: Message;
  media: Visual;
  onBack(): void;
}

export function Viewer({ message, media, onBack }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const isFocused = useIsFocused();
  const canExport = useStoreSelector(state => selectCanExport(state, message));
  const transfer = useTransfer(message, media.file, false);
  const still = useFile(media.cover ? undefined : media.still, false);
  const { kind, mime, width, height } = media;
  const { path } = transfer;
  const uri = transfer.uri ?? still.uri;

  const begin = useEffectEvent(() => {
    dispatch(download(media.file));
    if (!isPicture(media)) dispatch(playbackEnded());
  });
  useEffect(() => begin(), []);

  const mark = useEffectEvent((moment: 'start' | 'end') =>
    dispatch(markOpened(message, moment)),
  );
  useEffect(() => {
    if (!path) return undefined;
    mark('start');
    return () => mark('end');
  }, [path]);

  useLayoutEffect(() => {
    dispatch(deviceChanged({ showsGuardedMedia: !canExport }));
    return () => {
      dispatch(deviceChanged({ showsGuardedMedia: false }));
    };
  }, [dispatch, canExport]);

  return (
    <SafeAreaView cornerAdaptation="vertical" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <ViewerBar
        message={message}
        file={canExport && path ? { path, mime } : undefined}
        onBack={onBack}
      />
      <View style={styles.stage}>
        {uri !== undefined && (
          <FullMedia
            {...{ kind, width, height, uri }}
            mime={path ? mime : 'image/jpeg'}
            isPaused={!isFocused}
            onDismiss={onBack}
          />
        )}
        <TransferButton
          transfer={transfer}
          size={52}
          fill={colors.toast}
          ink={colors.onMedia}
        />
        {!path && <Text style={styles.status}>{transfer.describe()}</Text>}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  stage: { ...centred, flex: 1, gap: 12 },
  status: {
    ...type.preview,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.medium,
    overflow: 'hidden',
    fontVariant: ['tabular-nums'],
    color: colors.onMedia,
    backgroundColor: colors.mediaVeil,
  },
}));
