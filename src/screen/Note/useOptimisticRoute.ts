import {useIsFocused} from '@react-navigation/native';
import {useImperativeHandle, useMemo, useRef, useState, type Ref} from 'react';
import type {NoteParams, NoteRoute} from './noteRoute';

export interface NotePaneHandle {
  /** Like `NoteRoute.openNote`, but draws the note first: navigating renders every navigator. */
  switchNote(params: NoteParams): void;
}

/** Returns `route`, or the route that `switchNote` has requested and that is not yet committed. */
export function useOptimisticRoute(
  route: NoteRoute,
  ref: Ref<NotePaneHandle> | undefined,
): NoteRoute {
  const isFocused = useIsFocused();
  const [request, setRequest] = useState<{
    params: NoteParams;
    baseParams: NoteParams;
  }>();
  const latestParamsRef = useRef<NoteParams>(undefined);
  // Any other navigation supersedes the request.
  if (request && (!isFocused || request.baseParams !== route.params)) {
    setRequest(undefined);
  }
  useImperativeHandle(
    ref,
    () => ({
      switchNote: params => {
        latestParamsRef.current = params;
        setRequest({params, baseParams: route.params});
      },
    }),
    [route.params],
  );

  return useMemo(() => {
    if (!request) {
      return route;
    }
    const commitParams = (changes?: Partial<NoteParams>) => {
      // This note stays mounted while a later request loads, and must not supersede it.
      if (latestParamsRef.current === request.params) {
        route.openNote({...request.params, ...changes});
        setRequest(undefined);
      }
    };
    return {
      ...route,
      params: request.params,
      setParams: commitParams,
      commitParams,
    };
  }, [request, route]);
}
