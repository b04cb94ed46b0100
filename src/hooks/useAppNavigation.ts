import {getDrawerStatusFromState} from '@react-navigation/drawer';
import {
  DrawerActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  type DrawerNavigationState,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import {useContext, useMemo} from 'react';
import {
  createNavigateAction,
  TABS_ROUTE,
} from '../navigation/navigationActions';
import {createPushParamsAction} from '../navigation/paramsHistory';
import {isTabRoot} from '../navigation/tabs';
import type {RouteArguments} from '../utils/routes';
import {useFeatures} from './useFeatures';

export interface AppNavigation {
  /**
   * Opens any registered screen, whichever navigator holds it, and closes the drawer. When a tab's
   * root screen is already open, Back returns to its previous params.
   */
  navigate(...route: RouteArguments): void;
  /** Adds a screen to an enclosing stack, also when the current screen has the same name. */
  push(...route: RouteArguments): void;
  /** Replaces the current screen with another of the same stack. */
  replace(...route: RouteArguments): void;
  goBack(): void;
}

function getOpenDrawerKey(
  rootState: NavigationState | undefined,
): string | undefined {
  const state = rootState?.routes[0]?.state as
    DrawerNavigationState<ParamListBase> | undefined;
  return state?.history && getDrawerStatusFromState(state) === 'open'
    ? state.key
    : undefined;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const features = useFeatures();
  return useMemo(
    () => ({
      navigate(name: string, params?: object) {
        const openScreen = () =>
          container?.getCurrentRoute()?.name === name &&
          isTabRoot(features, name)
            ? container.dispatch(createPushParamsAction(params))
            : navigation.dispatch(createNavigateAction(features, name, params));
        const drawerKey = getOpenDrawerKey(container?.getRootState());
        if (drawerKey) {
          navigation.dispatch({
            ...DrawerActions.closeDrawer(),
            target: drawerKey,
          });
          // An open drawer is a browser history entry. In one update, the screen would replace the entry before it.
          requestAnimationFrame(openScreen);
        } else {
          openScreen();
        }
      },
      push: (name: string, params?: object) =>
        navigation.dispatch(StackActions.push(name, params)),
      replace: (name: string, params?: object) =>
        navigation.dispatch(StackActions.replace(name, params)),
      goBack: () =>
        navigation.canGoBack()
          ? navigation.goBack()
          : navigation.dispatch(createNavigateAction(features, TABS_ROUTE)),
    }),
    [navigation, container, features],
  );
}
