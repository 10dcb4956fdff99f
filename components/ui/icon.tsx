import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { resolveForegroundColor, type ForegroundColor } from '@/components/ui/app-text';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/contexts/theme-context';

type IconProps = {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
};

/** A decorative icon: screen readers skip it, so its parent carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={resolveForegroundColor(theme, color)} />
  );
}
