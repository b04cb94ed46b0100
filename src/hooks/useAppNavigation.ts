import {StackActions, useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {
  createNavigateAction,
  TABS_ROUTE,
} from '../navigation/navigationActions';
import type {RouteArguments} from '../utils/routes';
import {useFeatures} from './useFeatures';

export interface AppNavigation {
  /** Opens any registered screen, whichever navigator holds it, and closes the drawer. */
  navigate(...route: RouteArguments): void;
  /** Adds a screen to an enclosing stack, also when the current screen has the same name. */
  push(...route: RouteArguments): void;
  /** Replaces the current screen with another of the same stack. */
  replace(...route: RouteArguments): void;
  goBack(): void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const features = useFeatures();
  return useMemo(
    () => ({
      navigate: (name: string, params?: object) =>
        navigation.dispatch(createNavigateAction(features, name, params)),
      push: (name: string, params?: object) =>
        navigation.dispatch(StackActions.push(name, params)),
      replace: (name: string, params?: object) =>
        navigation.dispatch(StackActions.replace(name, params)),
      goBack: () =>
        navigation.canGoBack()
          ? navigation.goBack()
          : navigation.dispatch(createNavigateAction(features, TABS_ROUTE)),
    }),
    [navigation, features],
  );
}
