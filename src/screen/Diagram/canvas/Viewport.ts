import {
  clampNumber,
  getExtent,
  translatePoint,
  type Box,
  type Point,
  type Size,
} from '@inkleaf/diagram/geometry';
import type {Unsubscribe} from '@inkleaf/sync/ports';
import {dequal} from 'dequal/lite';

/** Maps diagram coordinates to canvas coordinates: scale, then translate. */
export type ViewTransform = {x: number; y: number; scale: number};

type TransformListener = (
  transform: ViewTransform,
  isAnimated: boolean,
) => void;

const MIN_SCALE = 0.02;
const MAX_SCALE = 4;
/** Below this scale, the view stays on the selection instead of shrinking further to fit. */
const MIN_LEGIBLE_SCALE = 0.6;
const FIT_MARGIN = {width: 34, height: 56};
const REVEAL_MARGIN = 48;

/** Returns the least shift that brings the range from `start` to `end` within 0 to `length`. */
function getRevealShift(start: number, end: number, length: number): number {
  const margin = Math.min(REVEAL_MARGIN, (length - end + start) / 2);
  if (start < 0) {
    return margin - start;
  }
  return end > length ? length - margin - end : 0;
}

/** The pan and zoom of a canvas. It keeps the content fitted until the user takes over. */
export class Viewport {
  transform: ViewTransform = {x: 0, y: 0, scale: 1};
  private size: Size = {width: 0, height: 0};
  private contentBounds: Box = {x: 0, y: 0, width: 0, height: 0};
  private selectionBounds?: Box;
  private isAutoFitting = true;
  private readonly listeners = new Set<TransformListener>();

  readonly subscribe = (listener: TransformListener): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly getScale = (): number => this.transform.scale;

  /** Converts from canvas coordinates; the default is the canvas's centre. */
  getDiagramPoint(point = this.getCenter()): Point {
    const {x, y, scale} = this.transform;
    return {x: (point.x - x) / scale, y: (point.y - y) / scale};
  }

  setSize(size: Size): void {
    const x = this.transform.x + (size.width - this.size.width) / 2;
    const isFirstLayout = this.size.width === 0;
    this.size = size;
    if (isFirstLayout) {
      this.fitContent(false);
    } else {
      this.setTransform({...this.transform, x}, false);
      this.followContent(this.selectionBounds, false);
    }
  }

  setContent(contentBounds: Box, selectionBounds: Box | undefined): void {
    const hasSelectionChanged = !dequal(selectionBounds, this.selectionBounds);
    this.contentBounds = contentBounds;
    this.selectionBounds = selectionBounds;
    if (this.size.width > 0) {
      this.followContent(
        hasSelectionChanged ? selectionBounds : undefined,
        true,
      );
    }
  }

  fitContent(isAnimated = true): void {
    const scale = this.getFitScale();
    this.isAutoFitting = true;
    this.setTransform(
      {...translatePoint(this.getCenter(), this.contentBounds, -scale), scale},
      isAnimated,
    );
  }

  stopAutoFit(): void {
    this.isAutoFitting = false;
  }

  panBy(offset: Point, isAnimated = false): void {
    this.stopAutoFit();
    this.setTransform(
      {...this.transform, ...translatePoint(this.transform, offset)},
      isAnimated,
    );
  }

  /** Without `focalPoint`, animates around the canvas's centre. */
  zoomBy(factor: number, focalPoint?: Point): void {
    const anchor = focalPoint ?? this.getCenter();
    const scale = clampNumber(
      this.transform.scale * factor,
      MIN_SCALE,
      MAX_SCALE,
    );
    this.stopAutoFit();
    this.setTransform(
      {...translatePoint(anchor, this.getDiagramPoint(anchor), -scale), scale},
      !focalPoint,
    );
  }

  /** Zooms in on `point`, in diagram coordinates, if text is too small to read. */
  ensureLegibleScale(point: Point): void {
    if (this.transform.scale < MIN_LEGIBLE_SCALE) {
      this.stopAutoFit();
      this.setTransform(
        {...translatePoint(this.getCenter(), point, -1), scale: 1},
        true,
      );
    }
  }

  private followContent(
    revealedBox: Box | undefined,
    isAnimated: boolean,
  ): void {
    if (
      this.isAutoFitting &&
      (!this.selectionBounds || this.getFitScale() >= MIN_LEGIBLE_SCALE)
    ) {
      this.fitContent(isAnimated);
    } else if (revealedBox) {
      this.revealBox(revealedBox, isAnimated);
    }
  }

  private revealBox(box: Box, isAnimated: boolean): void {
    const {x, y, scale} = this.transform;
    const {minX, minY, maxX, maxY} = getExtent([box]);
    this.setTransform(
      {
        x:
          x +
          getRevealShift(x + minX * scale, x + maxX * scale, this.size.width),
        y:
          y +
          getRevealShift(y + minY * scale, y + maxY * scale, this.size.height),
        scale,
      },
      isAnimated,
    );
  }

  private getCenter(): Point {
    return {x: this.size.width / 2, y: this.size.height / 2};
  }

  private getFitScale(): number {
    const scales = (['width', 'height'] as const).map(
      dimension =>
        (this.size[dimension] - 2 * FIT_MARGIN[dimension]) /
        (this.contentBounds[dimension] || 1),
    );
    return clampNumber(Math.min(...scales), MIN_SCALE, 1);
  }

  private setTransform(transform: ViewTransform, isAnimated: boolean): void {
    this.transform = transform;
    this.listeners.forEach(listener => listener(transform, isAnimated));
  }
}
