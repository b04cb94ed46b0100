import type {RegisteredTab} from './tabs';

function useNoBadge(): number {
  return 0;
}

/** Returns the tab's badge count and the accessible name that includes it. `tab` must not change. */
export function useTabBadge({name, useBadgeCount = useNoBadge}: RegisteredTab) {
  const count = useBadgeCount();
  return {count, label: count > 0 ? `${name}, ${count} new` : name};
}
