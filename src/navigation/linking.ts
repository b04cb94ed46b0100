import type {LinkingOptions, ParamListBase} from '@react-navigation/native';
import type {AppFeature, ScreenDefinition} from '../core/AppFeature';
import {APP_PATH, DEEP_LINK_PREFIX} from '../utils/routes';
import {MAIN_ROUTE, TABS_ROUTE, WORKSPACE_ROUTE} from './navigationActions';
import {getRegisteredTabs} from './tabs';

function getScreenPaths(screens: readonly ScreenDefinition[]) {
  return Object.fromEntries(screens.map(({name, path}) => [name, path]));
}

/** Maps every registered screen to its URL. A linked screen has its stack's root below it. */
export function createMainLinking(
  features: readonly AppFeature[],
): LinkingOptions<ParamListBase> {
  const tabs = getRegisteredTabs(features).map(({routeName, stack}) => [
    routeName,
    {initialRouteName: stack[0]?.name, screens: getScreenPaths(stack)},
  ]);
  const workspace = {
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: {screens: Object.fromEntries(tabs)},
      ...getScreenPaths(features.flatMap(feature => feature.screens ?? [])),
    },
  };
  const screens: object = {
    [MAIN_ROUTE]: {screens: {[WORKSPACE_ROUTE]: workspace}},
  };
  return {
    prefixes: [DEEP_LINK_PREFIX],
    config: {path: APP_PATH, screens: {...screens}},
  };
}
