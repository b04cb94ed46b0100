import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Reducer} from '@reduxjs/toolkit';
import type {ComponentType, PropsWithChildren} from 'react';
import type {IconName} from '../components/Icon';
import type {TabName} from '../navigation/tabs';
import type {PlatformServices} from '../platform/PlatformServices';
import type {RouteArguments, RouteName, RouteParams} from '../utils/routes';

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  {[Key in RouteName]: RouteParams[Key]},
  Name
>;

interface ScreenOptions<Name extends RouteName> {
  name: Name;
  /** The URL pattern below `/app/`, such as `notes/:noteId`. Other params go in the query. */
  path: string;
  /** The browser tab's title. */
  title: string;
  /** Wrap it in `lazy` unless the Library needs it. */
  component: ComponentType<ScreenProps<Name>>;
}

export interface ScreenDefinition extends Omit<
  ScreenOptions<RouteName>,
  'component'
> {
  component: ComponentType;
}

/** Checks that `component` accepts the params that `RouteParams` declares for `name`. */
export function defineScreen<Name extends RouteName>(
  screen: ScreenOptions<Name>,
): ScreenDefinition {
  return {...screen, component: screen.component as ComponentType};
}

export interface TabDefinition {
  name: TabName;
  /** The screens of the tab's native stack; the first is its root. They keep the tab bar. */
  stack: readonly ScreenDefinition[];
  useBadgeCount?: () => number;
}

/** A component in a shared area. Areas list their items by ascending `order`. */
interface SlotItem<Props = object> {
  order: number;
  Component: ComponentType<Props>;
}

interface SettingsTile {
  order: number;
  label: string;
  icon: IconName;
  route: RouteArguments;
}

/** What a feature adds to the app. `src/features.ts` lists every feature. */
export interface AppFeature {
  tab?: TabDefinition;
  /** Screens added to the stack of another feature's tab, such as Settings. */
  tabScreens?: Partial<Record<TabName, readonly ScreenDefinition[]>>;
  /** Screens that cover the tab bar. The permanent drawer stays beside them. */
  screens?: readonly ScreenDefinition[];
  settingsTiles?: readonly SettingsTile[];
  /** Wraps the Settings tile grid in place of the plain card, to put a summary above it. */
  SettingsCard?: ComponentType<PropsWithChildren>;
  drawerSections?: readonly SlotItem[];
  /** Rows that stay visible below the drawer's scrolling sections. */
  drawerFooterItems?: readonly SlotItem[];
  /** Rows below the list of spaces. `onClose` closes the switcher. */
  spaceSwitcherActions?: readonly SlotItem<{onClose(): void}>[];
  /** Shown in the middle of the desktop header. */
  headerItems?: readonly SlotItem[];
  /** Redux slices. All are reset at sign-out; `persistedSlices` survive a restart. */
  slices?: readonly {reducerPath: string; reducer: Reducer}[];
  persistedSlices?: AppFeature['slices'];
  /** Wraps the signed-in app, inside the sync client and the navigation container. */
  Provider?: ComponentType<PropsWithChildren>;
  /** Mounted beside the navigator while signed in. It may be `lazy`, and it may navigate. */
  Background?: ComponentType;
  /** Counts the feature's own queued work, of which sign-out warns. */
  countUnsentChanges?(
    platform: PlatformServices,
    userId: string,
  ): Promise<number>;
  /** Removes what the feature keeps on the device for `userId`. Runs at sign-out. */
  clearDeviceData?(platform: PlatformServices, userId: string): Promise<void>;
}

/** Returns the items that `selectItems` picks from each feature, by ascending `order`. */
export function collectOrderedItems<Item extends {order: number}>(
  features: readonly AppFeature[],
  selectItems: (feature: AppFeature) => readonly Item[] | undefined,
): Item[] {
  return features
    .flatMap(feature => selectItems(feature) ?? [])
    .sort((first, second) => first.order - second.order);
}
