import type {KeyValueStore} from '@inkleaf/sync/ports';
import {configureStore, createAction, type Reducer} from '@reduxjs/toolkit';
import {PERSIST, persistReducer, persistStore} from 'redux-persist';
import type {AppFeature} from './AppFeature';
import {preferencesSlice} from './preferences.slice';
import {workspaceSlice} from './workspace.slice';

/** Returns every slice except `preferences` to its initial state. */
export const resetUserState = createAction('session/resetUserState');

function makeResettable(reducer: Reducer): Reducer {
  return (state, action) =>
    reducer(resetUserState.match(action) ? undefined : state, action);
}

export function createAppStore(
  keyValueStore: KeyValueStore,
  features: readonly AppFeature[],
) {
  const storage = {
    getItem: (key: string) => keyValueStore.getItem(key),
    setItem: (key: string, value: string) =>
      keyValueStore.writeEntries([[key, value]]),
    removeItem: (key: string) => keyValueStore.writeEntries([[key, null]]),
  };

  const reducers: Record<string, Reducer> = {};
  for (const {reducerPath, reducer} of features.flatMap(
    feature => feature.slices ?? [],
  )) {
    reducers[reducerPath] = makeResettable(reducer);
  }
  // One key per slice, so that a browser tab overwrites only the slices that it changed.
  for (const {reducerPath, reducer} of [
    workspaceSlice,
    ...features.flatMap(feature => feature.persistedSlices ?? []),
  ]) {
    reducers[reducerPath] = persistReducer(
      {key: reducerPath, storage, timeout: 0},
      makeResettable(reducer),
    );
  }

  const store = configureStore({
    reducer: {
      ...reducers,
      preferences: persistReducer(
        {key: 'preferences', storage, timeout: 0},
        preferencesSlice.reducer,
      ),
    },
    middleware: getDefaultMiddleware =>
      // These development checks would otherwise warn of their own duration, which fails a test under CPU load.
      getDefaultMiddleware({
        immutableCheck: {warnAfter: Infinity},
        serializableCheck: {ignoredActions: [PERSIST], warnAfter: Infinity},
      }),
  });
  return {store, persistor: persistStore(store)};
}
