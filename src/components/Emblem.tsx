import { useTheme } from '../theme/useTheme';
import type { Icon } from './icons';

interface Props {
  icon: Icon;
  tone?: 'icon' | 'danger';
}

/** An icon as the picture of an `Explanation`. */
export function Emblem({ icon: Glyph, tone = 'icon' }: Props) {
  return <Glyph size={44} strokeWidth={1.5} color={useTheme().colors[tone]} />;
}
