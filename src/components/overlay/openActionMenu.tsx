import {Emitter} from '@inkleaf/sync/util/Emitter';
import {Fragment, useEffect, useRef} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {spacing} from '../../utils/metrics';
import {Divider} from '../Divider';
import {Icon, type IconName} from '../Icon';
import {NavigationRow} from '../NavigationRow';
import {useCloseWithAction} from './modalDismissal';
import {presentOverlay} from './OverlayHost';
import {getEventAnchor, Popover, type Anchor} from './Popover';

export interface MenuAction {
  label: string;
  icon?: IconName;
  /** Runs once the menu has closed. A rejection is shown as a toast. */
  onPress(): unknown;
  isDestructive?: boolean;
  /** Marks the current value in a menu of choices. */
  isSelected?: boolean;
  hasDividerAbove?: boolean;
  /** The depth of the item in a tree, from 0. */
  level?: number;
}

interface MenuOptions {
  title: string;
  actions: readonly MenuAction[];
}

interface ActionMenuProps extends MenuOptions {
  anchor: Anchor | undefined;
  onClose(): void;
}

const ARROW_KEY_STEPS: Record<string, number> = {ArrowDown: 1, ArrowUp: -1};

const menuEvents = new Emitter<{closeRequested: []}>();

function ActionMenu({title, actions, anchor, onClose}: ActionMenuProps) {
  const itemsRef = useRef<(View | null)[]>([]);
  const focusedIndexRef = useRef(
    Math.max(
      actions.findIndex(action => action.isSelected),
      0,
    ),
  );
  const closeWithAction = useCloseWithAction(onClose);
  useEffect(() => menuEvents.subscribe('closeRequested', onClose), [onClose]);

  // React Native's types omit the DOM event that react-native-web passes here.
  const domHandlers: object = {
    onKeyDown(event: {key: string; preventDefault(): void}) {
      const step = ARROW_KEY_STEPS[event.key];
      if (step) {
        event.preventDefault();
        itemsRef.current
          .at((focusedIndexRef.current + step) % actions.length)
          ?.focus();
      }
    },
  };

  return (
    <Popover title={title} anchor={anchor} onClose={onClose}>
      <View
        role="menu"
        aria-label={title}
        onLayout={() => itemsRef.current[focusedIndexRef.current]?.focus()}
        {...domHandlers}>
        {actions.map((action, index) => (
          <Fragment key={index}>
            {action.hasDividerAbove && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            <NavigationRow
              ref={item => {
                itemsRef.current[index] = item;
              }}
              role="menuitem"
              label={action.label}
              icon={action.icon}
              color={action.isDestructive ? 'destructive' : 'text'}
              isSelected={action.isSelected}
              style={{marginStart: (action.level ?? 0) * spacing.md}}
              onFocus={() => {
                focusedIndexRef.current = index;
              }}
              onPress={() => closeWithAction(() => action.onPress())}>
              {action.isSelected && (
                <Icon name="check" size={18} color="primary" />
              )}
            </NavigationRow>
          </Fragment>
        ))}
      </View>
    </Popover>
  );
}

/** Opens a sheet on phones, and on wide screens a popover where `event` happened. */
export function openActionMenu(
  options: MenuOptions,
  event?: GestureResponderEvent,
): void {
  const anchor = getEventAnchor(event);
  presentOverlay(close => (
    <ActionMenu {...options} anchor={anchor} onClose={close} />
  ));
}

export function closeActionMenus(): void {
  menuEvents.emit('closeRequested');
}

const styles = StyleSheet.create({
  divider: {marginVertical: spacing.xs, marginHorizontal: spacing.gutter},
});
