import {CommonActions} from '@react-navigation/native';
import type {AppFeature} from '../core/AppFeature';
import {getRegisteredTabs} from './tabs';

// Navigators nest as: root stack > MAIN_ROUTE (drawer) > WORKSPACE_ROUTE (stack) > TABS_ROUTE > a tab's stack.
export const MAIN_ROUTE = 'Main';
export const WORKSPACE_ROUTE = 'Workspace';
export const TABS_ROUTE = 'Tabs';

/** Returns the action that opens a registered screen from any navigator. */
export function createNavigateAction(
  features: readonly AppFeature[],
  screen: string,
  params?: object,
) {
  const tab = getRegisteredTabs(features).find(({stack}) =>
    stack.some(({name}) => name === screen),
  );
  // `initial: false` keeps a stack's root below the screen, so that Back has a target.
  const workspaceParams = tab
    ? {
        screen: TABS_ROUTE,
        pop: true,
        params: {
          screen: tab.routeName,
          params: {
            screen,
            params,
            pop: true,
            initial: tab.stack[0]?.name === screen,
          },
        },
      }
    : {screen, params, initial: false};
  return CommonActions.navigate(MAIN_ROUTE, {
    screen: WORKSPACE_ROUTE,
    params: workspaceParams,
  });
}
