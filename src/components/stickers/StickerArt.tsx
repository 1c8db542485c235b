import LottieView from 'lottie-react-native';
import { memo, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { ANIMATION_MAX_BYTES, STICKER_MAX_BYTES } from '../../config/limits';
import { useFile } from '../../hooks/useFile';
import { useLookup } from '../../hooks/useLookup';
import { useMotion } from '../../hooks/useMotion';
import { fetchAnimation } from '../../redux/features/attachments/stickerThunks';
import { centred } from '../../theme/tokens';
import type { Sticker } from '../../types/media';
import { inColour } from '../../utils/text';

interface Props {
  sticker: Sticker;
  size: number;
  isOnScreen: boolean;
  /** For a grid, where only the thumbnail is fetched. */
  isThumbnail?: boolean;
}

const NO_EMOJI = '🖼️';

/** Its emoji stands in while it loads, and for good if it is damaged or too large. */
export const StickerArt = memo(
  ({ sticker, size, isOnScreen, isThumbnail }: Props) => {
    const { file, format, still } = sticker;
    const isAnimation = format === 'animation';
    const [isDamaged, setIsDamaged] = useState(false);
    const isUsable =
      !isDamaged &&
      file.size <= (isAnimation ? ANIMATION_MAX_BYTES : STICKER_MAX_BYTES);

    const isWhole = format === 'picture' && !(isThumbnail && still);
    const { uri } = useFile(isWhole ? file : still, isUsable && isOnScreen);

    const motion = useMotion(isAnimation && isOnScreen);
    const plays = motion.mayMove && !isThumbnail;
    // Without a thumbnail, the first frame is the only picture that there is.
    const isDrawn = isUsable && (plays || (motion.isSettled && !still));
    const path = useFile(isDrawn ? file : undefined, true).file?.path;
    const { result: animation, failure } = useLookup(
      fetchAnimation,
      path ? { id: file.id, path } : undefined,
    );
    if (failure && !isDamaged) setIsDamaged(true);

    const frame = { width: size, height: size };
    const giveUp = () => setIsDamaged(true);
    function art() {
      if (isDrawn && animation) {
        return (
          <LottieView
            source={animation}
            autoPlay={plays}
            loop
            onAnimationFailure={giveUp}
            style={frame}
            webStyle={frame}
          />
        );
      }
      return isUsable && uri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode="contain"
          onError={giveUp}
          style={frame}
        />
      ) : (
        <Text allowFontScaling={false} style={{ fontSize: size / 2 }}>
          {inColour(sticker.emoji) || NO_EMOJI}
        </Text>
      );
    }
    return <View style={[styles.frame, frame]}>{art()}</View>;
  },
);

const styles = StyleSheet.create({
  frame: { ...centred, overflow: 'hidden' },
});
