import {createContext, memo, useContext} from 'react';
import {Platform, type PointerEvent} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {createThemedStyles} from '../core/theme';
import type {ColorName} from '../utils/colors';
import {radii, sizes} from '../utils/metrics';
import {Icon, type IconName} from './Icon';
import {Touchable, type PressHandler, type TouchableProps} from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  size?: number;
  color?: ColorName;
  /** Makes the button a toggle, tinted while true. */
  isActive?: boolean;
}

/** The default icon colour, which the dark header overrides. */
export const IconColorContext = createContext<ColorName>('text');

const MemoizedIconButton = memo(function MemoizedIconButton({
  icon,
  size = 24,
  color,
  isActive,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const defaultColor = useContext(IconColorContext);

  // react-native-web does not forward `title`, which gives the browser's tooltip.
  function setTooltip({currentTarget}: PointerEvent) {
    Object.assign(currentTarget, {title: touchableProps.label});
  }

  return (
    <Touchable
      onPointerEnter={Platform.select({web: setTooltip})}
      aria-pressed={isActive}
      accessibilityState={{selected: isActive}}
      style={[styles.button, isActive && styles.active, style]}
      {...touchableProps}>
      <Icon
        name={icon}
        size={size}
        color={isActive ? 'primary' : (color ?? defaultColor)}
      />
    </Touchable>
  );
});

/** A new `onPress` alone does not render the button's nine components again. */
export function IconButton({onPress, ...props}: IconButtonProps) {
  const handlePress = useLatestCallback<PressHandler>(event =>
    onPress?.(event),
  );
  return <MemoizedIconButton {...props} onPress={onPress && handlePress} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  active: {backgroundColor: colors.tint},
}));
