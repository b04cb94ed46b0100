import type {ReactNode} from 'react';
import {waitForModalDismissal} from './modalDismissal';
import {presentOverlay} from './OverlayHost';

/** Presents an overlay, and resolves with the argument of `closeWith` once it is dismissed. */
export async function requestOverlayResult<Result>(
  renderOverlay: (closeWith: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const overlayResult = await new Promise<Result>(resolve =>
    presentOverlay(close =>
      renderOverlay(result => {
        close();
        resolve(result);
      }),
    ),
  );
  await waitForModalDismissal();
  return overlayResult;
}
