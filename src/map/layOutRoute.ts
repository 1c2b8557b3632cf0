import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  type Hazard,
  type Route,
} from '@gilnoon/domain';

import type {MapCamera} from './MapRenderer';
import {
  dropOverlapping,
  fitCamera,
  type Point,
  projectPosition,
} from './projection';
import type {MapLayout} from './useMapLayout';

/** A shorter first segment is usually the link from the start to the sidewalk. */
const MIN_FIRST_LEG_M = 15;

/** A pin may cover a little of its neighbor: both glyphs stay readable. */
const MIN_PIN_GAP_RATIO = 0.8;

const FRAME_PADDING = 8;

interface RoutePin {
  point: Point;
  kind: 'destination' | Exclude<Hazard, 'none'>;
}

export interface RouteLayout {
  camera: MapCamera;
  /** The direction in which the route sets out, which is drawn as 12 o'clock. */
  upBearingDeg: number;
  linePoints: Point[];
  pins: RoutePin[];
}

function getDepartureBearingDeg(polyline: Coordinates[]): number {
  const legEndIndex = polyline.findIndex(
    vertex => getDistanceM(polyline[0], vertex) >= MIN_FIRST_LEG_M,
  );
  return legEndIndex === -1
    ? getBearingDeg(polyline[0], polyline[polyline.length - 1])
    : getBearingDeg(polyline[legEndIndex - 1], polyline[legEndIndex]);
}

export function layOutRoute(
  {polyline, steps, destination}: Route,
  {width, height, pinSize}: MapLayout,
): RouteLayout {
  const upBearingDeg = getDepartureBearingDeg(polyline);
  const inset = pinSize + 2 * FRAME_PADDING;
  const camera = fitCamera([...polyline, destination], upBearingDeg, {
    width: width - inset,
    height: height - inset,
  });
  const hazardPins = steps.flatMap(step =>
    step.hazard === 'none'
      ? []
      : {kind: step.hazard, point: projectPosition(camera, step)},
  );
  return {
    camera,
    upBearingDeg,
    linePoints: polyline.map(vertex => projectPosition(camera, vertex)),
    pins: dropOverlapping<RoutePin>(
      [
        {kind: 'destination', point: projectPosition(camera, destination)},
        ...hazardPins,
      ],
      pinSize * MIN_PIN_GAP_RATIO,
    ),
  };
}
