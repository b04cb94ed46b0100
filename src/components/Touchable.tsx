import {useContext, useRef, useState, type ReactNode, type Ref} from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {OverlayThemeContext, setNextOverlayTheme} from './overlay/overlayTheme';

export type PressHandler = (event: GestureResponderEvent) => void;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** The accessible name. */
  label: string;
  /** Called on a right click and on the long press of a touch. */
  onContextMenu?: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** The base of every control: role, label, and the hover, pressed, focus and disabled states. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  onContextMenu,
  style,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const isLongPressRef = useRef(false);
  const overlayThemeName = useContext(OverlayThemeContext);
  const {disabled} = pressableProps;
  // A mouse has the right click, and holds its button to start a drag.
  const hasMouse = isHovered && Platform.OS === 'web';

  function handlePress(event: GestureResponderEvent) {
    setNextOverlayTheme(overlayThemeName);
    onPress?.(event);
  }

  function handleContextMenu(event: GestureResponderEvent) {
    setNextOverlayTheme(overlayThemeName);
    onContextMenu?.(event);
  }

  function handleLongPress(event: GestureResponderEvent) {
    isLongPressRef.current = true;
    handleContextMenu(event);
  }

  // React Native's types omit these handlers, which react-native-web forwards to the DOM.
  const domHandlers: object = {
    onContextMenu:
      onContextMenu &&
      ((event: GestureResponderEvent) => {
        // Pressable prevents the event of a touch, which it reports as a long press.
        if (!event.defaultPrevented) {
          event.preventDefault();
          handleContextMenu(event);
        }
      }),
    // react-native-web activates only the button role with Space.
    onKeyDown(event: GestureResponderEvent & {key?: string}) {
      if (event.key === ' ' && role !== 'button' && !disabled) {
        event.preventDefault();
        handlePress(event);
      }
    },
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      onLongPress={onContextMenu && !hasMouse ? handleLongPress : undefined}
      onTouchEnd={event => {
        // A browser's click after the long press would land on the menu that it opened.
        if (isLongPressRef.current) {
          event.preventDefault();
        }
        isLongPressRef.current = false;
      }}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({pressed}) => [
        styles.focusRing,
        style,
        isHovered && !disabled && styles.hovered,
        pressed && [styles.hovered, styles.pressed],
        disabled && styles.disabled,
      ]}
      {...domHandlers}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  focusRing: {outlineColor: colors.primary},
  // An inset shadow tints any background and follows the control's radius.
  hovered: {boxShadow: `inset 0 0 0 200px ${colors.hover}`},
  pressed: {opacity: 0.75},
  disabled: {opacity: 0.45},
}));
