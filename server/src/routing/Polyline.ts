import {bisectLeft} from 'd3-array';

import {type Coordinates, getDistanceM} from '@gilnoon/domain';

import {
  type Point,
  getPlanarDistanceM,
  interpolatePoint,
  toCoordinates,
} from './plane';

/** Closer points are one vertex. */
const MIN_SEGMENT_LENGTH_M = 0.1;

/** A line whose positions are addressed by their haversine distance from its start. */
export class Polyline {
  readonly points: Point[];
  readonly coordinates: Coordinates[];
  readonly offsetsM = [0];

  constructor(start: Point) {
    this.points = [start];
    this.coordinates = [toCoordinates(start)];
  }

  get lengthM(): number {
    return this.offsetsM[this.offsetsM.length - 1];
  }

  appendPoint(point: Point): void {
    const lastIndex = this.points.length - 1;
    if (
      getPlanarDistanceM(this.points[lastIndex], point) < MIN_SEGMENT_LENGTH_M
    ) {
      return;
    }
    const position = toCoordinates(point);
    this.offsetsM.push(
      this.lengthM + getDistanceM(this.coordinates[lastIndex], position),
    );
    this.points.push(point);
    this.coordinates.push(position);
  }

  /** `offsetM` is clamped to the line. */
  getPointAt(offsetM: number): Point {
    const {points, offsetsM} = this;
    const index = bisectLeft(offsetsM, offsetM);
    if (index === 0 || index === points.length) {
      return index === 0 ? points[0] : points[points.length - 1];
    }
    const fraction =
      (offsetM - offsetsM[index - 1]) / (offsetsM[index] - offsetsM[index - 1]);
    return interpolatePoint(points[index - 1], points[index], fraction);
  }
}
