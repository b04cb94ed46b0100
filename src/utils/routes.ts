/**
 * The params of every signed-in screen, by route name. A feature adds its screens with
 * `declare module '../../utils/routes'`. Params are strings, since they are kept in the URL.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- filled by declaration merging
export interface RouteParams {}

export type RouteName = keyof RouteParams;

/** A route name followed by its params, which may be omitted when they are optional. */
export type RouteArguments = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

export type AuthRouteParams = {
  SignIn: undefined;
  SignUp: undefined;
  SignInCode: undefined;
  PasswordReset: undefined;
};

/** The path segment under which every screen's URL stands. */
export const APP_PATH = 'app';
export const DEEP_LINK_PREFIX = 'inkleaf://';
