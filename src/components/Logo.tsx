import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme';

const BIRD =
  'M17 68 44 35c3-7 8-10 15-10 6 0 10 3 12 8l9 4-9 4c1 18-10 29-26 29H18q-2 0-1-2Z';
const WING = 'M33 61c13 1 22-5 23-16-5-2-10 1-13 4Z';

export function Logo({ size }: { size: number }) {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Circle cx={48} cy={48} r={48} fill={primary} />
      <Path d={BIRD} fill={onPrimary} />
      <Path d={WING} fill={primary} />
      <Circle cx={62} cy={35} r={2.5} fill={primary} />
    </Svg>
  );
}
