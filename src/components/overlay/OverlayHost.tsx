import type {ThemeName} from '@inkleaf/model/entities';
import {useEffect, useId, useSyncExternalStore, type ReactNode} from 'react';
import {getNextOverlayTheme, OverlayThemeProvider} from './overlayTheme';
import {ToastHost, type ToastHostProps} from './toast';

interface Overlay {
  key: number;
  hostId: string | undefined;
  themeName: ThemeName | undefined;
  element: ReactNode;
}

let hostIds: readonly string[] = [];
let overlays: readonly Overlay[] = [];
let nextKey = 0;
const listeners = new Set<() => void>();

function setOverlays(nextOverlays: readonly Overlay[]) {
  overlays = nextOverlays;
  listeners.forEach(listener => listener());
}

function subscribeToOverlays(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Moves the overlays of `hostId` to the host below it, or drops them when there is none. */
function removeHost(hostId: string) {
  hostIds = hostIds.filter(id => id !== hostId);
  const topHostId = hostIds.at(-1);
  setOverlays(
    topHostId === undefined
      ? []
      : overlays.map(overlay =>
          overlay.hostId === hostId ? {...overlay, hostId: topHostId} : overlay,
        ),
  );
}

/** Shows a dialog or sheet from an event handler, until the element calls `close`. */
export function presentOverlay(
  renderOverlay: (close: () => void) => ReactNode,
): void {
  const key = nextKey++;
  const element = renderOverlay(() =>
    setOverlays(overlays.filter(overlay => overlay.key !== key)),
  );
  setOverlays([
    ...overlays,
    {key, hostId: hostIds.at(-1), themeName: getNextOverlayTheme(), element},
  ]);
}

/**
 * Draws toasts and presented overlays. iOS presents a modal only from the topmost one, so each
 * modal mounts a host and the newest host receives the next overlay.
 */
export function OverlayHost(toastHostProps: ToastHostProps) {
  const hostId = useId();
  const allOverlays = useSyncExternalStore(subscribeToOverlays, () => overlays);
  useEffect(() => {
    hostIds = [...hostIds, hostId];
    return () => removeHost(hostId);
  }, [hostId]);
  return (
    <>
      {allOverlays
        .filter(overlay => overlay.hostId === hostId)
        .map(({key, themeName, element}) => (
          <OverlayThemeProvider key={key} themeName={themeName}>
            {element}
          </OverlayThemeProvider>
        ))}
      <ToastHost {...toastHostProps} />
    </>
  );
}
