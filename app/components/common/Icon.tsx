import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '../../constants/colors';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../contexts/ThemeContext';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color outside the theme, such as an archetype's. It overrides `color`. */
  customColor?: string;
}

/** Decorative: the control around an icon carries the label. */
export function Icon({ name, size = 18, color = 'text', customColor }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={customColor ?? colors[color]} aria-hidden />;
}
