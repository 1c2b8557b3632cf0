import {
  type Coordinates,
  EARTH_RADIUS_M,
  getDistanceM,
  normalizeDegrees,
  toDegrees,
  toRadians,
} from '@gilnoon/domain';

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** Meters east and north of the route's first vertex. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** A polyline on a local plane. An offset is a haversine distance along it from its start. */
export interface RouteLine {
  origin: Coordinates;
  vertices: (PlanePoint & {offsetM: number})[];
  lengthM: number;
}

export interface Projection {
  offsetM: number;
  distanceM: number;
}

export function createRouteLine(polyline: Coordinates[]): RouteLine {
  const [origin] = polyline;
  let lengthM = 0;
  const vertices = polyline.map((position, index) => {
    lengthM += getDistanceM(polyline[Math.max(0, index - 1)], position);
    return {...toPlanePoint({origin}, position), offsetM: lengthM};
  });
  return {origin, vertices, lengthM};
}

export function toPlanePoint(
  {origin}: Pick<RouteLine, 'origin'>,
  {lat, lon}: Coordinates,
): PlanePoint {
  return {
    x: (lon - origin.lon) * getMetersPerLonDegree(origin),
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

function getMetersPerLonDegree({lat}: Coordinates): number {
  return METERS_PER_DEGREE * Math.cos(toRadians(lat));
}

/** Clamps `offsetM` to the line. */
export function getPointAt({vertices}: RouteLine, offsetM: number): PlanePoint {
  let low = 0;
  let high = vertices.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (vertices[middle].offsetM <= offsetM) {
      low = middle;
    } else {
      high = middle;
    }
  }
  const from = vertices[low];
  const to = vertices[high];
  const ratio = getClampedRatio(
    offsetM - from.offsetM,
    to.offsetM - from.offsetM,
  );
  return {
    x: from.x + (to.x - from.x) * ratio,
    y: from.y + (to.y - from.y) * ratio,
  };
}

export function getCoordinatesAt(
  line: RouteLine,
  offsetM: number,
): Coordinates {
  const {x, y} = getPointAt(line, offsetM);
  return {
    lat: line.origin.lat + y / METERS_PER_DEGREE,
    lon: line.origin.lon + x / getMetersPerLonDegree(line.origin),
  };
}

/** Returns the bearing of the chord between two offsets. */
export function getChordBearingDeg(
  line: RouteLine,
  fromM: number,
  toM: number,
): number {
  const from = getPointAt(line, fromM);
  const to = getPointAt(line, toM);
  return normalizeDegrees(toDegrees(Math.atan2(to.x - from.x, to.y - from.y)));
}

/** Returns the nearest point of the line. `getPenaltyM` makes some offsets count as farther than they are. */
export function projectOntoLine(
  line: RouteLine,
  position: Coordinates,
  getPenaltyM: (offsetM: number) => number = () => 0,
): Projection {
  const {x, y} = toPlanePoint(line, position);
  let nearest = {offsetM: 0, distanceM: Infinity};
  let lowestCostM = Infinity;
  for (let index = 1; index < line.vertices.length; index++) {
    const from = line.vertices[index - 1];
    const to = line.vertices[index];
    const segmentX = to.x - from.x;
    const segmentY = to.y - from.y;
    const ratio = getClampedRatio(
      (x - from.x) * segmentX + (y - from.y) * segmentY,
      segmentX ** 2 + segmentY ** 2,
    );
    const offsetM = from.offsetM + (to.offsetM - from.offsetM) * ratio;
    const distanceM = Math.hypot(
      from.x + segmentX * ratio - x,
      from.y + segmentY * ratio - y,
    );
    const costM = distanceM + getPenaltyM(offsetM);
    if (costM < lowestCostM) {
      lowestCostM = costM;
      nearest = {offsetM, distanceM};
    }
  }
  return nearest;
}

function getClampedRatio(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.min(1, Math.max(0, part / whole));
}
