import {memo, Suspense} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Badge} from '../components/Badge';
import {Wordmark} from '../components/layout/Wordmark';
import {NavigationRow} from '../components/NavigationRow';
import {collectOrderedItems} from '../core/AppFeature';
import {createThemedStyles} from '../core/theme';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {useCurrentRoute} from '../hooks/useCurrentRoute';
import {useFeatures} from '../hooks/useFeatures';
import {useLayout} from '../hooks/useLayout';
import {radii, spacing} from '../utils/metrics';
import type {RouteArguments} from '../utils/routes';
import {getRegisteredTabs, type RegisteredTab} from './tabs';
import {useTabBadge} from './useTabBadge';

function TabLink({tab}: {tab: RegisteredTab}) {
  const {navigate} = useAppNavigation();
  const routeName = useCurrentRoute(route => route.name);
  const {count, label} = useTabBadge(tab);
  // The root screen of a tab has no required params.
  const rootRoute = [tab.stack[0]?.name] as RouteArguments;
  return (
    <NavigationRow
      label={tab.name}
      aria-label={label}
      icon={tab.icon}
      isSelected={tab.stack.some(({name}) => name === routeName)}
      onPress={() => navigate(...rootRoute)}>
      <Badge count={count} />
    </NavigationRow>
  );
}

function TabLinks({position}: {position: RegisteredTab['drawerPosition']}) {
  return getRegisteredTabs(useFeatures())
    .filter(tab => tab.drawerPosition === position)
    .map(tab => <TabLink key={tab.name} tab={tab} />);
}

function DrawerSlot({name}: {name: 'drawerSections' | 'drawerFooterItems'}) {
  const items = collectOrderedItems(useFeatures(), feature => feature[name]);
  return (
    <Suspense>
      {items.map(({Component}, index) => (
        <Component key={index} />
      ))}
    </Suspense>
  );
}

/** Memoized, because the drawer navigator renders at every navigation. */
export const DrawerContent = memo(function DrawerContent() {
  const styles = useStyles();
  const {isDesktop} = useLayout();
  const {top, bottom, left} = useSafeAreaInsets();
  return (
    <View
      id="drawer"
      role="navigation"
      aria-label="Menu"
      style={[
        styles.drawer,
        isDesktop ? styles.card : {paddingTop: top},
        {paddingBottom: bottom, paddingLeft: left},
      ]}>
      <ScrollView contentContainerStyle={styles.content}>
        {!isDesktop && <Wordmark color="text" style={styles.wordmark} />}
        <TabLinks position="top" />
        <DrawerSlot name="drawerSections" />
      </ScrollView>
      <View style={styles.footer}>
        <DrawerSlot name="drawerFooterItems" />
        <TabLinks position="bottom" />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  drawer: {flex: 1},
  card: {
    marginVertical: spacing.gutter,
    marginStart: spacing.gutter,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: {padding: spacing.md},
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
  wordmark: {padding: spacing.md},
}));
