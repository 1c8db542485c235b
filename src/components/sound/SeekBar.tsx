import { useMemo, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { WAVEFORM_PEAK, resampled } from '../../utils/media/waveform';
import { formatPlayTime } from '../../utils/time';
import { Touchable } from '../Touchable';

/** Times are in seconds. */
interface Props {
  /** Without one, it is a plain line. */
  waveform?: number[];
  position: number;
  length: number;
  color: string;
  onSeek(position: number): void;
  onLongPress(): void;
}

const [BAR_COUNT, BAR_WIDTH, BAR_STEP, TALLEST] = [32, 3, 5, 28];
const WIDTH = BAR_COUNT * BAR_STEP;
const LINE_HEIGHT = 12;
const STEPS = ['increment', 'decrement'] as const;

function strokesOf(waveform?: number[]) {
  return resampled(waveform ?? [], BAR_COUNT).map((level, index) => {
    const x = index * BAR_STEP + BAR_WIDTH / 2;
    const rise = (level / WAVEFORM_PEAK) * (TALLEST - BAR_WIDTH) + 0.1;
    return waveform
      ? `M${x} ${(TALLEST - rise) / 2}v${rise}`
      : `M${x} ${LINE_HEIGHT / 2}h${index ? -BAR_STEP : 0}`;
  });
}

export function SeekBar({
  waveform,
  position,
  length,
  color,
  onSeek,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const track = useRef<ComponentRef<typeof View>>(null);
  const strokes = useMemo(() => strokesOf(waveform), [waveform]);
  const played = Math.ceil((position / (length || 1)) * BAR_COUNT);
  const height = waveform ? TALLEST : LINE_HEIGHT;
  const slop = (MIN_TOUCH_SIZE - height) / 2;
  const step = Math.max(length / 10, 1);

  function seekToTap({ nativeEvent: { pageX } }: GestureResponderEvent) {
    const left = track.current?.getBoundingClientRect().left ?? 0;
    // A key press has no place.
    if (pageX) onSeek(((pageX - left) / WIDTH) * length);
  }

  return (
    <Touchable
      role="slider"
      aria-label={t('sound.position')}
      aria-valuemin={0}
      aria-valuemax={length}
      aria-valuenow={Math.floor(position)}
      aria-valuetext={formatPlayTime(position)}
      accessibilityActions={STEPS.map(name => ({
        name,
        label: t(`sound.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(position + (actionName === 'increment' ? step : -step))
      }
      hitSlop={{ top: slop, bottom: slop }}
      onPress={seekToTap}
      onLongPress={onLongPress}
    >
      <View ref={track} collapsable={false}>
        <Svg
          aria-hidden
          width={WIDTH}
          height={height}
          stroke={color}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        >
          <Path d={strokes.join('')} opacity={0.45} />
          {played > 0 && <Path d={strokes.slice(0, played).join('')} />}
        </Svg>
      </View>
    </Touchable>
  );
}
