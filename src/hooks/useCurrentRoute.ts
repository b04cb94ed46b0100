import {
  NavigationContainerRefContext,
  type Route,
} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useState} from 'react';

/**
 * Returns a value of the focused screen's route, for components outside the screens, such as drawer
 * sections. It renders again only when that value changes.
 */
export function useCurrentRoute<Value>(
  selectValue: (route: Route<string>) => Value,
): Value | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [value, setValue] = useState<Value>();
  const getValue = useEffectEvent(selectValue);
  useEffect(() => {
    function updateValue() {
      const route = container?.isReady()
        ? container.getCurrentRoute()
        : undefined;
      setValue(route && getValue(route));
    }
    updateValue();
    return container?.addListener('state', updateValue);
  }, [container]);
  return value;
}
