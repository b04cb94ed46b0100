import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '../core/theme';
import type {ColorName} from '../utils/colors';

/** Write names as whole string literals: the web build subsets the font by scanning for them. */
export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export function Icon({name, size = 22, color = 'text', label}: IconProps) {
  const {colors} = useTheme();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
