import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { useStoreSelector } from '../../hooks/store';

/** A video that disturbs no other sound, in this app or another. */
export function SilentVideo({
  uri,
  isPaused,
}: {
  uri: string;
  isPaused: boolean;
}) {
  const isAudioTaken = useStoreSelector(state =>
    Boolean(state.playback ?? state.recording),
  );
  return (
    <Video
      source={{ uri }}
      muted
      repeat
      paused={isPaused}
      disableFocus
      mixWithOthers="mix"
      disableAudioSessionManagement={isAudioTaken}
      preventsDisplaySleepDuringVideoPlayback={false}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
