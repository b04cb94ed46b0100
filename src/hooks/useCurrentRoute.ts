import {
  NavigationContainerRefContext,
  type Route,
} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';

/** Returns the focused screen's route, for components outside the screens, such as drawer sections. */
export function useCurrentRoute(): Route<string> | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [route, setRoute] = useState<Route<string>>();
  useEffect(() => {
    const updateRoute = () =>
      setRoute(container?.isReady() ? container.getCurrentRoute() : undefined);
    updateRoute();
    return container?.addListener('state', updateRoute);
  }, [container]);
  return route;
}
