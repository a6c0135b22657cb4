import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorName } from '@/theme/colors';
import { usePalette } from '@/theme/usePalette';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];
export type IconColor = ColorName | `#${string}`;

interface IconProps {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={palette[color as ColorName] ?? color} />;
}
