import {
  type Coordinates,
  EARTH_RADIUS_M,
  getAngleDifferenceDeg,
  getDistanceM,
  normalizeDegrees,
  toDegrees,
  toRadians,
} from '@gilnoon/domain';

const METERS_PER_DEGREE = toRadians(EARTH_RADIUS_M);

/** More than a right angle, to allow for a corner that the match has not reached yet. */
const AGAINST_ROUTE_DEG = 120;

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

interface SearchOptions {
  expectedOffsetM?: number;
  /** Each meter between a point's offset and `expectedOffsetM` adds this much to its distance. */
  penaltyRatio?: number;
  /** Segments farther than this from `expectedOffsetM` are skipped. */
  rangeM?: number;
}

interface Projection {
  offsetM: number;
  distanceM: number;
}

export function createRouteLine(polyline: Coordinates[]): RouteLine {
  const [origin] = polyline;
  let lengthM = 0;
  const vertices = polyline.map((position, index) => {
    lengthM += getDistanceM(polyline[Math.max(0, index - 1)], position);
    const {x, y} = toPlanePoint({origin}, position);
    return {x, y, offsetM: lengthM};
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

/** Returns the index of the vertex that ends the segment at `offsetM`. */
function findSegmentEnd({vertices}: RouteLine, offsetM: number): number {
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
  return high;
}

/** Clamps `offsetM` to the line. */
export function getPointAt(line: RouteLine, offsetM: number): PlanePoint {
  const index = findSegmentEnd(line, offsetM);
  const from = line.vertices[index - 1];
  const to = line.vertices[index];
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

export function isAgainstRoute(
  line: RouteLine,
  offsetM: number,
  courseDeg: number,
): boolean {
  const routeDeg = getChordBearingDeg(line, offsetM - 1, offsetM + 1);
  return (
    Math.abs(getAngleDifferenceDeg(routeDeg, courseDeg)) > AGAINST_ROUTE_DEG
  );
}

export function getDistanceToLineM(
  line: RouteLine,
  position: Coordinates,
): number {
  return projectOntoLine(line, toPlanePoint(line, position)).distanceM;
}

/** Returns the nearest point of the line. */
export function projectOntoLine(
  line: RouteLine,
  {x, y}: PlanePoint,
  {
    expectedOffsetM = 0,
    penaltyRatio = 0,
    rangeM = Infinity,
  }: SearchOptions = {},
): Projection {
  let nearest = {offsetM: 0, distanceM: Infinity};
  let lowestCostM = Infinity;
  const lastIndex = findSegmentEnd(line, expectedOffsetM + rangeM);
  for (
    let index = findSegmentEnd(line, expectedOffsetM - rangeM);
    index <= lastIndex;
    index++
  ) {
    const from = line.vertices[index - 1];
    const to = line.vertices[index];
    const segmentX = to.x - from.x;
    const segmentY = to.y - from.y;
    const ratio = getClampedRatio(
      (x - from.x) * segmentX + (y - from.y) * segmentY,
      segmentX * segmentX + segmentY * segmentY,
    );
    const offsetM = from.offsetM + (to.offsetM - from.offsetM) * ratio;
    const gapX = from.x + segmentX * ratio - x;
    const gapY = from.y + segmentY * ratio - y;
    const distanceM = Math.sqrt(gapX * gapX + gapY * gapY);
    const costM =
      distanceM + Math.abs(offsetM - expectedOffsetM) * penaltyRatio;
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
