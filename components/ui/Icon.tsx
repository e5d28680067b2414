import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { type ColorName, SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = SIZE.icon, color = 'text' }: IconProps) {
  return <MaterialIcons name={name} size={size} color={useTheme()[color]} aria-hidden />;
}
