import Svg, { Circle, Path } from 'react-native-svg';
import { logo } from '../theme/logo';
import { useTheme } from '../theme/useTheme';

const MIDDLE = logo.size / 2;

export function Logo({ size }: { size: number }) {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${logo.size} ${logo.size}`}
      aria-hidden
    >
      <Circle cx={MIDDLE} cy={MIDDLE} r={MIDDLE} fill={primary} />
      <Path d={logo.path} fill={onPrimary} />
    </Svg>
  );
}
