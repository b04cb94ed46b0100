import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../core/theme';
import type {ColorName} from '../utils/colors';
import {radii, sizes, spacing} from '../utils/metrics';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface NavigationRowProps extends TouchableProps {
  icon?: IconName;
  color?: ColorName;
  isSelected?: boolean;
  /** `leading` and `trailing` stand outside the pressable area; `children` follow the label inside it. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The single-line pill row of the drawer, trees, pickers and menus. */
export function NavigationRow({
  icon,
  color = 'text',
  isSelected,
  leading,
  trailing,
  children,
  style,
  ...touchableProps
}: NavigationRowProps) {
  const styles = useStyles();
  const foreground = isSelected ? 'primary' : color;
  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {leading}
      <Touchable
        aria-current={isSelected}
        accessibilityState={{selected: isSelected}}
        style={[styles.content, leading ? styles.contentAfterLeading : null]}
        {...touchableProps}>
        {icon && <Icon name={icon} color={foreground} />}
        <Text
          variant={isSelected ? 'label' : 'body'}
          color={foreground}
          numberOfLines={1}
          style={styles.label}>
          {touchableProps.label}
        </Text>
        {children}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill},
  selected: {backgroundColor: colors.tint},
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.gutter,
    paddingEnd: spacing.gutter,
    borderRadius: radii.pill,
  },
  contentAfterLeading: {paddingStart: spacing.xs},
  label: {flex: 1},
}));
