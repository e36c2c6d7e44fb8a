// Nets are lower hemisphere, of radius 1, with x east and y north. Schmidt keeps areas, Wulff angles.
// A line's trend is clockwise from true north and its plunge is downward, both in degrees.
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { type Line, type Plane, planeFromNormal, type Vector } from './orientation';

export type Net = 'schmidt' | 'wulff';

export interface NetPoint {
  x: number;
  y: number;
}

/** Projects a unit vector that does not point up. */
function project(net: Net, east: number, north: number, down: number): NetPoint {
  const divisor = net === 'schmidt' ? Math.sqrt(1 + down) : 1 + down;
  return { x: east / divisor, y: north / divisor };
}

export function poleOf({ dipDirDeg, dipDeg }: Plane): Line {
  return { trendDeg: (dipDirDeg + 180) % 360, plungeDeg: 90 - dipDeg };
}

/** The unit vector along a line. */
export function towards({ trendDeg, plungeDeg }: Line): Vector {
  const trend = trendDeg * RADIANS_PER_DEGREE;
  const plunge = plungeDeg * RADIANS_PER_DEGREE;
  const level = Math.cos(plunge);
  return { east: level * Math.sin(trend), north: level * Math.cos(trend), up: -Math.sin(plunge) };
}

const cosineBetween = (a: Vector, b: Vector): number => a.east * b.east + a.north * b.north + a.up * b.up;

/** The angle between a line and a plane: 0 for a line that lies in it. */
export function offPlaneDeg(line: Line, plane: Plane): number {
  const sine = Math.abs(cosineBetween(towards(line), towards(poleOf(plane))));
  return Math.asin(Math.min(1, sine)) / RADIANS_PER_DEGREE;
}

/** Where the line along a unit vector plots, whichever way the vector points. */
export function projectAxis(net: Net, { east, north, up }: Vector): NetPoint {
  return up > 0 ? project(net, -east, -north, up) : project(net, east, north, -up);
}

export function projectLine(net: Net, line: Line): NetPoint {
  return projectAxis(net, towards(line));
}

/** Where the great circle about a pole passes closest to a direction. */
export function nearestOnTrace(net: Net, pole: Vector, direction: Vector): NetPoint {
  const offPlane = cosineBetween(pole, direction);
  const length = Math.sqrt(1 - offPlane * offPlane);
  // The pole itself is equally far from the whole trace.
  if (!(length > 1e-6)) return greatCircle(net, planeFromNormal(pole), 2)[1];
  return project(
    net,
    (direction.east - offPlane * pole.east) / length,
    (direction.north - offPlane * pole.north) / length,
    Math.max(0, (offPlane * pole.up - direction.up) / length),
  );
}

/** The line that plots at a place on the net. A place outside it counts as on its edge. */
export function lineAt(net: Net, { x, y }: NetPoint): Line {
  const squared = Math.min(1, x * x + y * y);
  const down = net === 'schmidt' ? 1 - squared : (1 - squared) / (1 + squared);
  return {
    trendDeg: (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360,
    plungeDeg: Math.asin(down) / RADIANS_PER_DEGREE,
  };
}

/** A plane's trace, from strike to strike in equal steps of rake. */
export function greatCircle(net: Net, { dipDirDeg, dipDeg }: Plane, steps: number): NetPoint[] {
  const sinDirection = Math.sin(dipDirDeg * RADIANS_PER_DEGREE);
  const cosDirection = Math.cos(dipDirDeg * RADIANS_PER_DEGREE);
  const sinDip = Math.sin(dipDeg * RADIANS_PER_DEGREE);
  const cosDip = Math.cos(dipDeg * RADIANS_PER_DEGREE);
  // A level plane lies wholly on the edge of the net, so its trace goes all the way round.
  const count = dipDeg === 0 ? 2 * steps : steps;
  const trace: NetPoint[] = [];
  for (let step = 0; step <= count; step++) {
    const alongStrike = Math.cos((step / steps) * Math.PI);
    const downDip = Math.sin((step / steps) * Math.PI);
    const east = alongStrike * cosDirection + downDip * cosDip * sinDirection;
    const north = downDip * cosDip * cosDirection - alongStrike * sinDirection;
    trace.push(project(net, east, north, downDip * sinDip));
  }
  return trace;
}

/** The trace of the cone whose lines lie at an angle from north. */
function smallCircle(net: Net, fromNorthDeg: number, steps: number): NetPoint[] {
  const north = Math.cos(fromNorthDeg * RADIANS_PER_DEGREE);
  const radius = Math.sin(fromNorthDeg * RADIANS_PER_DEGREE);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const turn = (step / steps) * Math.PI;
    return project(net, radius * Math.cos(turn), north, radius * Math.sin(turn));
  });
}

/** The printed net: great circles that strike north, and small circles about north, every 10 degrees. */
export function graticule(net: Net): NetPoint[][] {
  const steps = 36;
  const traces: NetPoint[][] = [];
  for (let angleDeg = 10; angleDeg < 180; angleDeg += 10) {
    const plane =
      angleDeg <= 90 ? { dipDirDeg: 90, dipDeg: angleDeg } : { dipDirDeg: 270, dipDeg: 180 - angleDeg };
    traces.push(greatCircle(net, plane, steps), smallCircle(net, angleDeg, steps));
  }
  return traces;
}
