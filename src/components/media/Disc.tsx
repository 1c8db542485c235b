import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { centred, radius } from '../../theme/tokens';
import { Pause, Play, type Icon } from '../icons';

export interface DiscLook {
  size: number;
  fill: string;
  ink: string;
}

interface Props extends DiscLook {
  icon: Icon;
  /** From 0 to 1. It is drawn as a ring. */
  progress?: number;
}

const RING_RADIUS = 42;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** Shows that something has begun. */
const LEAST_PROGRESS = 0.04;

export function Disc({ icon: Glyph, progress, size, fill, ink }: Props) {
  const isSolid = Glyph === Play || Glyph === Pause;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill },
      ]}
    >
      <Glyph size={size * 0.42} color={ink} fill={isSolid ? ink : 'none'} />
      {progress !== undefined && (
        <Svg aria-hidden viewBox="0 0 100 100" style={styles.ring}>
          <Circle
            cx={50}
            cy={50}
            r={RING_RADIUS}
            fill="none"
            stroke={ink}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray={[
              Math.max(progress, LEAST_PROGRESS) * RING_LENGTH,
              RING_LENGTH,
            ]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    ...centred,
    borderRadius: radius.full,
  },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
