import type {IconName} from '../components/Icon';
import type {AppFeature, TabDefinition} from '../core/AppFeature';

/** In tab bar order. `drawerPosition` is where the drawer links to the tab, if it does. */
const TABS = [
  {name: 'Library', icon: 'notebook-outline', drawerPosition: null},
  {name: 'Search', icon: 'magnify', drawerPosition: null},
  {name: 'Journal', icon: 'calendar-month-outline', drawerPosition: 'top'},
  {
    name: 'Tasks',
    icon: 'checkbox-marked-circle-outline',
    drawerPosition: 'top',
  },
  {name: 'Notifications', icon: 'bell-outline', drawerPosition: 'top'},
  {name: 'Settings', icon: 'cog-outline', drawerPosition: 'bottom'},
] as const;

export type TabName = (typeof TABS)[number]['name'];

export interface RegisteredTab extends TabDefinition {
  /** Differs from `name`, which the root screen of the stack usually has. */
  routeName: string;
  icon: IconName;
  drawerPosition: 'top' | 'bottom' | null;
}

export function getRegisteredTabs(
  features: readonly AppFeature[],
): RegisteredTab[] {
  return TABS.flatMap(tab => {
    const definition = features.find(
      feature => feature.tab?.name === tab.name,
    )?.tab;
    if (!definition) {
      return [];
    }
    const stack = [
      ...definition.stack,
      ...features.flatMap(feature => feature.tabScreens?.[tab.name] ?? []),
    ];
    return {...tab, ...definition, stack, routeName: `${tab.name}Tab`};
  });
}

export function isTabRoot(
  features: readonly AppFeature[],
  routeName: string | undefined,
): boolean {
  return features.some(({tab}) => tab && tab.stack[0]?.name === routeName);
}
