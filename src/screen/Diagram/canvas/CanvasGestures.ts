import {getDistance, type Point} from '@inkleaf/diagram/geometry';
import type {
  PanGestureConfig,
  PinchGestureConfig,
  TapGestureConfig,
} from 'react-native-gesture-handler';
import type {Viewport} from './Viewport';

/** Points are in diagram coordinates. */
export interface Drag {
  previewDrop(point: Point): void;
  commitDrop(point: Point): void;
  /** Called when the drag is committed or cancelled. */
  clearPreview(): void;
}

export interface TapDetails {
  isDoubleTap: boolean;
  isShiftHeld: boolean;
}

/** Points are in diagram coordinates. */
export interface GestureHandlers {
  onTap(point: Point, details: TapDetails): void;
  /** Returning undefined pans the canvas. */
  startDrag(point: Point, isShiftHeld: boolean): Drag | undefined;
}

/** How far from an element, in points on screen, a tap still selects it. */
export const HIT_TOLERANCE = 14;

const DRAG_THRESHOLD = 6;
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Turns gestures into taps, drags and viewport changes. They run on the JS thread, where the geometry is. */
export class CanvasGestures {
  private handlers?: GestureHandlers;
  private startPoint: Point = {x: 0, y: 0};
  private drag?: Drag;
  private isShiftHeld = false;
  private lastTap?: Point & {time: number};

  constructor(private readonly viewport: Viewport) {}

  readonly panConfig: PanGestureConfig = {
    testID: 'canvas-pan',
    runOnJS: true,
    minDistance: DRAG_THRESHOLD,
    averageTouches: true,
    onBegin: event => {
      this.startPoint = this.viewport.getDiagramPoint(event);
    },
    onActivate: ({numberOfPointers}) => {
      this.viewport.stopAutoFit();
      this.drag =
        numberOfPointers > 1
          ? undefined
          : this.handlers?.startDrag(this.startPoint, this.isShiftHeld);
    },
    onUpdate: event => {
      if (event.numberOfPointers > 1) {
        this.endDrag();
      }
      if (this.drag) {
        this.drag.previewDrop(this.viewport.getDiagramPoint(event));
      } else {
        this.viewport.panBy({x: event.changeX, y: event.changeY});
      }
    },
    onFinalize: event => {
      if (!event.canceled) {
        this.drag?.commitDrop(this.viewport.getDiagramPoint(event));
      }
      this.endDrag();
    },
  };

  readonly pinchConfig: PinchGestureConfig = {
    runOnJS: true,
    onUpdate: ({scaleChange, focalX, focalY}) =>
      this.viewport.zoomBy(scaleChange, {x: focalX, y: focalY}),
  };

  readonly tapConfig: TapGestureConfig = {
    runOnJS: true,
    maxDistance: DRAG_THRESHOLD,
    onActivate: ({x, y}) => {
      const tap = {x, y, time: Date.now()};
      const isDoubleTap =
        this.lastTap !== undefined &&
        tap.time - this.lastTap.time < DOUBLE_TAP_INTERVAL_MS &&
        getDistance(tap, this.lastTap) < HIT_TOLERANCE;
      this.lastTap = isDoubleTap ? undefined : tap;
      this.handlers?.onTap(this.viewport.getDiagramPoint(tap), {
        isDoubleTap,
        isShiftHeld: this.isShiftHeld,
      });
    },
  };

  setHandlers(handlers: GestureHandlers): void {
    this.handlers = handlers;
  }

  /** Gesture Handler's events omit the modifier keys. */
  setIsShiftHeld(isShiftHeld: boolean): void {
    this.isShiftHeld = isShiftHeld;
  }

  private endDrag(): void {
    this.drag?.clearPreview();
    this.drag = undefined;
  }
}
