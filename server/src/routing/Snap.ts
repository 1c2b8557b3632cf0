import type {Point} from './plane';

/** The position on an edge where a route begins or ends. */
export interface Snap {
  edgeIndex: number;
  /** `point` lies between this point of the edge and the next. */
  pointIndex: number;
  point: Point;
  /** False when the requested position lies in the roadway: no link may lead there. */
  isLinked: boolean;
}
