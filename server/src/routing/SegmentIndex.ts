import Flatbush from 'flatbush';

import type {Point} from './plane';

export interface Segment {
  /** The index of its line among the constructor's `lines`. */
  lineIndex: number;
  /** The index of `from` among the points of that line. */
  pointIndex: number;
  from: Point;
  to: Point;
}

/** A static spatial index of the segments of polylines. */
export class SegmentIndex {
  private readonly segments: Segment[];
  /** Null without segments, which Flatbush does not accept. */
  private readonly tree: Flatbush | null;

  constructor(lines: Point[][]) {
    this.segments = lines.flatMap((points, lineIndex) =>
      points.slice(1).map((to, pointIndex) => ({
        lineIndex,
        pointIndex,
        from: points[pointIndex],
        to,
      })),
    );
    this.tree =
      this.segments.length > 0 ? new Flatbush(this.segments.length) : null;
    for (const {from, to} of this.segments) {
      this.tree?.add(
        Math.min(from.x, to.x),
        Math.min(from.y, to.y),
        Math.max(from.x, to.x),
        Math.max(from.y, to.y),
      );
    }
    this.tree?.finish();
  }

  /** Returns the segments whose bounding box intersects the square of `radiusM` around `center`. */
  findNear({x, y}: Point, radiusM: number): Segment[] {
    const indexes =
      this.tree?.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM) ??
      [];
    return indexes.map(index => this.segments[index]);
  }
}
