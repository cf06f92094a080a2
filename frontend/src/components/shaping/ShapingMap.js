import { stagePoints } from '@rally-roadbook/domain/program/stageRoutes.js';
import { useMemo } from 'react';
import { makeStyles, useTheme } from '../../theme/index.js';
import {
  dayColor,
  pointsOf,
  stageLines,
  stopMarker,
  waypointMarker,
} from '../map/programLayers.js';
import { RallyMap } from '../map/RallyMap.js';
import { Button } from '../ui/Button.js';
import { isWaypointAt } from './trouble.js';

function markersOf({ stage, points, trouble, selected, onSelect, shaping, color }) {
  const warned = (pointIndex) => {
    const summary = trouble.find((entry) => entry.pointIndex === pointIndex)?.summary;
    return summary && { kind: 'warning', caption: summary };
  };
  const waypoints = stage.waypoints.map((waypoint, index) => {
    const marker = waypointMarker(waypoint, index, color);
    const warning = warned(index + 1);
    return {
      ...marker,
      ...(warning && { ...warning, label: `${marker.label}. ${warning.caption}` }),
      selected: index + 1 === selected,
      onPress: () => onSelect(index + 1),
      onDragEnd: (point) => shaping.move(index, point),
    };
  });
  const stops = points.flatMap((stop, pointIndex) => {
    if (isWaypointAt(points, pointIndex)) return [];
    const marker = stopMarker(stop);
    const warning = warned(pointIndex);
    return {
      ...marker,
      ...(warning && { ...warning, label: `${marker.label}. ${warning.caption}` }),
    };
  });
  return [...stops, ...waypoints];
}

/** A stage to tap and pull into shape, over its previous line and the rest of its day. */
export function ShapingMap({ day, stage, trouble, selected, focus, onSelect, shaping }) {
  const styles = useStyles();
  const theme = useTheme();
  const color = dayColor(theme, day);
  const points = stagePoints(day, stage);

  const backdrop = useMemo(() => {
    const others = day.stages
      .filter(({ id }) => id !== stage.id)
      .flatMap((other) => stageLines(other, color));
    const previous = stage.previous &&
      !stage.stale && {
        id: 'previous',
        points: pointsOf(stage.previous),
        color: theme.colors.textSoft,
      };
    return [...others, previous].filter(Boolean).map((line) => ({ ...line, muted: true }));
  }, [day, stage, color, theme]);
  const own = stageLines(stage, color).map((line) => ({
    ...line,
    onPull: (from, to) => shaping.add(to, from),
  }));

  return (
    <RallyMap
      label="Map of the stage. Press it to add a waypoint."
      lines={[...backdrop, ...own]}
      markers={markersOf({ stage, points, trouble, selected, onSelect, shaping, color })}
      fitKey={stage.id}
      fitTo={[...points, ...pointsOf(stage)]}
      focus={focus}
      onPress={shaping.add}
      onLongPress={shaping.add}
    >
      {shaping.canUndo && (
        <Button
          kind="secondary"
          compact
          icon="rotate-left"
          label="Undo"
          onPress={shaping.undo}
          style={styles.undo}
        />
      )}
    </RallyMap>
  );
}

const useStyles = makeStyles(({ shadow, space }) => ({
  undo: { position: 'absolute', top: space.md, left: space.md, ...shadow.card },
}));
