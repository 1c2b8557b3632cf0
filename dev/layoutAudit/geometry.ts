export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Absorbs subpixel rounding. */
export const TOLERANCE_PX = 1;

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function hasArea({left, top, right, bottom}: Box): boolean {
  return right - left > TOLERANCE_PX && bottom - top > TOLERANCE_PX;
}

export function getHorizontalExcessPx(inner: Box, outer: Box): number {
  return Math.max(outer.left - inner.left, inner.right - outer.right);
}

export function getVerticalExcessPx(inner: Box, outer: Box): number {
  return Math.max(outer.top - inner.top, inner.bottom - outer.bottom);
}
