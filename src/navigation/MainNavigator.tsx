import {
  createDrawerNavigator,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {GradientBackground} from '../components/layout/GradientBackground';
import {MainHeader} from '../components/layout/MainHeader';
import {createThemedStyles, useTheme} from '../core/theme';
import {useCurrentRoute} from '../hooks/useCurrentRoute';
import {useFeatures} from '../hooks/useFeatures';
import {useLayout} from '../hooks/useLayout';
import {useShortcut} from '../hooks/useShortcut';
import {radii, sizes, spacing} from '../utils/metrics';
import {DrawerContent} from './DrawerContent';
import {MAIN_ROUTE, TABS_ROUTE, WORKSPACE_ROUTE} from './navigationActions';
import {NoteSpaceSelector} from './NoteSpaceSelector';
import {ScreenStack} from './ScreenStack';
import {TabNavigator} from './TabNavigator';
import {isTabRoot} from './tabs';
import {VisibilityView} from './VisibilityView';

const RootStack = createNativeStackNavigator();
const Drawer = createDrawerNavigator();

function WorkspaceStack() {
  const screens = useFeatures().flatMap(feature => feature.screens ?? []);
  return (
    <ScreenStack
      screens={[{name: TABS_ROUTE, component: TabNavigator}, ...screens]}
    />
  );
}

function DrawerPanel({
  navigation,
}: Pick<DrawerContentComponentProps, 'navigation'>) {
  const {isDesktop} = useLayout();
  const isOpen = useDrawerStatus() === 'open';
  useShortcut('Escape', () => navigation.closeDrawer(), isOpen);
  return (
    <VisibilityView isVisible={isDesktop || isOpen}>
      <DrawerContent />
    </VisibilityView>
  );
}

function DrawerNavigator() {
  const styles = useStyles();
  const {colors} = useTheme();
  const {isDesktop} = useLayout();
  const routeName = useCurrentRoute(route => route.name);
  // Elsewhere, a swipe from the edge is the Back gesture.
  const isAtTabRoot = isTabRoot(useFeatures(), routeName);
  return (
    <GradientBackground>
      {isDesktop && <MainHeader />}
      {isDesktop && <NoteSpaceSelector />}
      <Drawer.Navigator
        drawerContent={({navigation}) => (
          <DrawerPanel navigation={navigation} />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: isDesktop ? 'permanent' : 'front',
          drawerStyle: isDesktop
            ? styles.permanentDrawer
            : styles.slidingDrawer,
          swipeEnabled: isAtTabRoot,
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: 'Close menu',
        }}>
        <Drawer.Screen name={WORKSPACE_ROUTE} component={WorkspaceStack} />
      </Drawer.Navigator>
    </GradientBackground>
  );
}

/** The root stack gives the desktop header and the drawer's content a navigation context. */
export function MainNavigator() {
  return (
    <RootStack.Navigator screenOptions={{headerShown: false}}>
      <RootStack.Screen name={MAIN_ROUTE} component={DrawerNavigator} />
    </RootStack.Navigator>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  permanentDrawer: {
    width: sizes.drawer + spacing.gutter,
    borderRightWidth: 0,
    borderEndWidth: 0,
    backgroundColor: 'transparent',
  },
  slidingDrawer: {
    width: 296,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
