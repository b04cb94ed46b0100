import type {
  NavigationAction,
  NavigationState,
  Router,
} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';

const PUSH_PARAMS = 'PUSH_PARAMS';

interface ParamsEntry {
  type: 'params';
  key: string;
  params: object | undefined;
}

type HistoryEntry = ParamsEntry | {type: 'route'};

/** Returns the action that replaces the focused screen's params and lets Back restore them. */
export function createPushParamsAction(
  params: object | undefined,
): NavigationAction {
  return {type: PUSH_PARAMS, payload: params};
}

function getParamsEntries({history = []}: NavigationState): ParamsEntry[] {
  return (history as HistoryEntry[]).filter(entry => entry.type === 'params');
}

/** True when Back would restore earlier params of the focused screen. */
export function hasPushedParams(state: NavigationState): boolean {
  return getParamsEntries(state).some(
    ({key}) => key === state.routes[state.index]?.key,
  );
}

/** React Navigation derives the browser's history from the length of `history`, so routes count too. */
function setParamsEntries<State extends NavigationState>(
  state: State,
  entries: ParamsEntry[],
): State {
  const history = state.routes.flatMap(({key}): HistoryEntry[] => [
    {type: 'route'},
    ...entries.filter(entry => entry.key === key),
  ]);
  return {...state, history};
}

function setFocusedParams<State extends NavigationState>(
  state: State,
  params: object | undefined,
): State {
  return {
    ...state,
    routes: state.routes.map((route, index) =>
      index === state.index ? {...route, params} : route,
    ),
  };
}

/** Extends a stack router so that Back steps through pushed params before it leaves a screen. */
export function addParamsHistory<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const route = state.routes[state.index];
      const entries = getParamsEntries(state);
      const lastEntry = entries.at(-1);

      if (route && action.type === PUSH_PARAMS) {
        const {key, params} = route;
        return shallowEqual(params, action.payload)
          ? state
          : setParamsEntries(setFocusedParams(state, action.payload), [
              ...entries,
              {type: 'params', key, params},
            ]);
      }
      if (
        action.type === 'GO_BACK' &&
        lastEntry &&
        lastEntry.key === route?.key
      ) {
        return setParamsEntries(
          setFocusedParams(state, lastEntry.params),
          entries.slice(0, -1),
        );
      }
      const nextState = router.getStateForAction(state, action, options);
      return nextState?.stale === false &&
        nextState.history &&
        nextState !== state
        ? setParamsEntries(nextState, getParamsEntries(nextState))
        : nextState;
    },
  };
}
