import { stagePoints } from '@rally-roadbook/domain/program/stageRoutes.js';
import { isWaypointAt, troubleOf } from '../shaping/trouble.js';

/** The engine's flags on a stage, as `{id, name, lat, lon, summary}`. A stop's flag has the stop's id. */
export function flagsOn(day, stage, units) {
  if (stage.flags.length === 0) return [];
  const points = stagePoints(day, stage);
  return troubleOf(stage, points, null, units).map(({ pointIndex, summary }) => {
    const { id, name, lat, lon } = points[pointIndex];
    return isWaypointAt(points, pointIndex)
      ? { id: `${stage.id}-${pointIndex}`, name: `Waypoint ${pointIndex}`, lat, lon, summary }
      : { id, name, lat, lon, summary };
  });
}

/** `markers` with each flagged stop turned into a warning, and one more for each flagged waypoint. */
export function withFlags(markers, days, units, onWaypointPress) {
  const byId = new Map(markers.map((marker) => [marker.id, marker]));
  for (const day of days) {
    for (const stage of day.stages) {
      for (const { id, name, lat, lon, summary } of flagsOn(day, stage, units)) {
        const marker = byId.get(id) ?? {
          id,
          lat,
          lon,
          onPress: onWaypointPress && (() => onWaypointPress(stage, day)),
        };
        byId.set(id, {
          ...marker,
          kind: 'warning',
          caption: summary,
          label: `${name}: ${summary}`,
        });
      }
    }
  }
  return [...byId.values()];
}
