import type {Unsubscribe} from '@inkleaf/sync/ports';

/** The used subset of the Navigation API, which TypeScript's DOM library lacks. */
interface BrowserNavigation {
  currentEntry: NavigationHistoryEntry;
  entries(): NavigationHistoryEntry[];
  addEventListener(
    type: 'navigate',
    listener: (event: {
      navigationType: string;
      userInitiated: boolean;
      destination: {sameDocument: boolean};
    }) => void,
  ): void;
}

/**
 * Returns a function that redirects the browser's Back and Forward to its newest handler. A page
 * can cancel only one traversal per user gesture, so each is hidden from React Navigation and
 * reverted. Call it before React Navigation adds its `popstate` listener.
 */
export function createBackInterceptor(): (handler: () => void) => Unsubscribe {
  const {navigation} = window as {navigation?: BrowserNavigation};
  if (!navigation) {
    return () => () => {};
  }
  const handlers = new Set<() => void>();
  /** The index to return to, while a traversal is being reverted. */
  let originIndex: number | undefined;

  navigation.addEventListener('navigate', event => {
    if (
      event.navigationType === 'traverse' &&
      event.userInitiated &&
      event.destination.sameDocument &&
      handlers.size > 0
    ) {
      originIndex ??= navigation.currentEntry.index;
    }
  });

  window.addEventListener('popstate', event => {
    if (originIndex === undefined) {
      if (event.state?.isSentinel) {
        history.back();
      }
      return;
    }
    event.stopImmediatePropagation();
    const delta = originIndex - navigation.currentEntry.index;
    if (delta === 0) {
      originIndex = undefined;
      [...handlers].at(-1)?.();
    } else {
      history.go(delta);
    }
  });

  return handler => {
    // Back from the first entry would unload the app, so a sentinel entry goes before it.
    if (
      !navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument
    ) {
      const {state} = history;
      history.replaceState({...state, isSentinel: true}, '');
      history.pushState({...state, isSentinel: false}, '');
    }
    handlers.add(handler);
    return () => void handlers.delete(handler);
  };
}
