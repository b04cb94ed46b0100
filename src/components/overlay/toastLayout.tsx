import {Emitter} from '@inkleaf/sync/util/Emitter';
import {
  createContext,
  useContext,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';

/** The measurements that a toast host shares with the content under it. */
class ToastLayout {
  /** The distance from the host's edge to the far edge of its toast, or 0 without a toast. */
  inset = 0;
  private readonly obstacleOffsets = new Map<string, number>();
  private readonly events = new Emitter<{change: []}>();

  subscribe = (listener: () => void) =>
    this.events.subscribe('change', listener);

  setInset(inset: number): void {
    this.inset = inset;
    this.events.emit('change');
  }

  /** `offset` is from the bottom of the window to the top of the obstacle. Undefined removes it. */
  setObstacleOffset(obstacleId: string, offset: number | undefined): void {
    if (offset === undefined) {
      this.obstacleOffsets.delete(obstacleId);
    } else {
      this.obstacleOffsets.set(obstacleId, offset);
    }
    this.events.emit('change');
  }

  getMaxObstacleOffset = () => Math.max(0, ...this.obstacleOffsets.values());
}

/** The default belongs to the root host. */
const ToastLayoutContext = createContext(new ToastLayout());

/** Wraps a modal's content and its `OverlayHost`. */
export function ToastLayoutProvider({children}: PropsWithChildren) {
  const [layout] = useState(() => new ToastLayout());
  return <ToastLayoutContext value={layout}>{children}</ToastLayoutContext>;
}

export function useToastLayout(): ToastLayout {
  return useContext(ToastLayoutContext);
}

export function useToastInset(): number {
  const layout = useToastLayout();
  return useSyncExternalStore(layout.subscribe, () => layout.inset);
}
