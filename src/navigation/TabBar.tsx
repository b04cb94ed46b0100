import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {Badge} from '../components/Badge';
import {Icon} from '../components/Icon';
import {Touchable} from '../components/Touchable';
import {createThemedStyles} from '../core/theme';
import {radii, shadows, sizes, spacing} from '../utils/metrics';
import type {RegisteredTab} from './tabs';
import {useTabBadge} from './useTabBadge';

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly RegisteredTab[];
}

interface TabButtonProps {
  tab: RegisteredTab;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({tab, isSelected, onPress}: TabButtonProps) {
  const styles = useStyles();
  const {count, label} = useTabBadge(tab);
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}>
      <Icon
        name={tab.icon}
        size={26}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

export function TabBar({tabs, state, navigation, insets}: TabBarProps) {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      aria-label="Sections"
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === state.index}
            onPress={() => {
              // The selected tab's stack returns to its root on this event.
              navigation.emit({
                type: 'tabPress',
                target: state.routes[index]?.key,
                canPreventDefault: true,
              });
              if (index !== state.index) {
                navigation.navigate(tab.routeName);
              }
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    backgroundColor: colors.card,
    boxShadow: shadows.tabBar,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.form,
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: spacing.lg,
  },
  tab: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedTab: {backgroundColor: colors.tint},
  badge: {position: 'absolute', top: 0, end: -2},
}));
