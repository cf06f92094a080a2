import CheapRuler from 'cheap-ruler';

const MISSED_BEYOND_M = 300;
const SHORTEST_SPUR_M = 50;
/** Below this share of road driven twice, an excursion is a loop that someone wanted. */
const SPUR_RETRACED_SHARE = 0.5;

/**
 * For each point, how far it lies from `line` (`[lat, lon]` pairs) and beside which segment.
 * The first and the last point are measured to the ends of the line.
 */
export function missesOf(line, points) {
  const last = points.length - 1;
  return points.map(({ lat, lon }, index) => {
    const ruler = new CheapRuler(lat, 'meters');
    const isStop = index === 0 || index === last;
    const candidates = isStop ? [line.at(index === 0 ? 0 : -1)] : line;
    return nearestSegment(candidates, lat, lon, ruler);
  });
}

// CheapRuler's pointOnLine wraps longitudes at every step, which 25 waypoints on a long line feel.
function nearestSegment(line, lat, lon, { kx, ky }) {
  let best = Infinity;
  let segment = 0;
  for (let index = 0; index < line.length; index++) {
    const from = line[index];
    const to = line[index + 1] ?? from;
    const x = (lon - from[1]) * kx;
    const y = (lat - from[0]) * ky;
    const dx = (to[1] - from[1]) * kx;
    const dy = (to[0] - from[0]) * ky;
    const along = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
    const squared = (x - along * dx) ** 2 + (y - along * dy) ** 2;
    if (squared < best) {
      best = squared;
      segment = index;
    }
  }
  return { distanceM: Math.sqrt(best), segment };
}

/** Directions are compared, not positions, because a waypoint adds a position to only one pass. */
function lieTheSameWay(origin, a, b) {
  const [ay, ax] = [a[0] - origin[0], a[1] - origin[1]];
  const [by, bx] = [b[0] - origin[0], b[1] - origin[1]];
  return ay * by + ax * bx > 0.995 * Math.sqrt((ay * ay + ax * ax) * (by * by + bx * bx));
}

/** One number for a position of six decimals, which is quicker to look up than text. */
const keyOf = (position) =>
  (Math.round(position[0] * 1e6) % 1e7) * 4e8 + Math.round(position[1] * 1e6);

/** The stretches that begin by driving a segment and end by driving it back, outermost first. */
function outAndBackStretches(line) {
  const { kx, ky } = new CheapRuler(line[0][0], 'meters');
  const lastVisit = new Map();
  const drivenM = [0];
  const retracedM = [0];
  const stretches = [];
  for (let back = 0; back < line.length - 1; back++) {
    const [from, to] = [line[back], line[back + 1]];
    const lengthM = Math.sqrt(((to[0] - from[0]) * ky) ** 2 + ((to[1] - from[1]) * kx) ** 2);
    const out = lastVisit.get(keyOf(to));
    const isRetraced = out !== undefined && lieTheSameWay(to, line[out + 1], from);
    lastVisit.set(keyOf(from), back);
    drivenM.push(drivenM[back] + lengthM);
    retracedM.push(retracedM[back] + (isRetraced ? lengthM : 0));
    if (!isRetraced) continue;
    const oneWayM = (drivenM[back + 1] - drivenM[out]) / 2;
    const share = (retracedM[back + 1] - retracedM[out]) / oneWayM;
    if (oneWayM >= SHORTEST_SPUR_M && share >= SPUR_RETRACED_SHARE) {
      stretches.push({ out, back, oneWayM });
    }
  }
  return stretches.reverse();
}

/**
 * What an editor should look at: a point that the route misses, by `distanceM`, and a waypoint on
 * an out-and-back spur, which is `distanceM` long one way.
 */
export function routeFlags(line, misses) {
  const stretches = misses.length > 2 ? outAndBackStretches(line) : [];
  return misses.flatMap(({ distanceM, segment }, pointIndex) => {
    const isWaypoint = pointIndex > 0 && pointIndex < misses.length - 1;
    const spur = isWaypoint && stretches.find(({ out, back }) => out <= segment && segment <= back);
    const flag = (kind, metres) => [{ kind, pointIndex, distanceM: Math.round(metres) }];
    return [
      ...(spur ? flag('spur', spur.oneWayM) : []),
      ...(distanceM > MISSED_BEYOND_M ? flag('missed', distanceM) : []),
    ];
  });
}
