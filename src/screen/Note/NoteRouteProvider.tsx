import {useLayoutEffect, type PropsWithChildren} from 'react';
import {NoteRouteContext, type NoteRoute} from './noteRoute';

interface NoteRouteProviderProps extends PropsWithChildren {
  route: NoteRoute;
}

/** Commits an optimistic `route` once `children` are painted. */
export function NoteRouteProvider({route, children}: NoteRouteProviderProps) {
  const {commitParams} = route;
  useLayoutEffect(() => {
    if (!commitParams) {
      return undefined;
    }
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const frameId = requestAnimationFrame(() => {
      timeoutId = setTimeout(() => commitParams(), 0);
    });
    return () => {
      cancelAnimationFrame(frameId);
      clearTimeout(timeoutId);
    };
  }, [commitParams]);
  return <NoteRouteContext value={route}>{children}</NoteRouteContext>;
}
