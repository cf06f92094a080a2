import { formatDuration } from '@rally-roadbook/domain/format.js';
import { shownDetails, stayOf, STOP_TYPES } from '@rally-roadbook/domain/program/stopTypes.js';
import { formatTimetableTime } from '@rally-roadbook/domain/program/timetable.js';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { makeStyles } from '../../../theme/index.js';
import { StopDisc } from '../../program/StopDisc.js';
import { Icon } from '../../ui/Icon.js';
import { Pill } from '../../ui/Pill.js';
import { RoundButton } from '../../ui/RoundButton.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { useControls } from '../editorContext.js';
import { Rail } from './Rail.js';
import { StopTools } from './StopTools.js';

function timetableLine(stop, { arrival, departure, departureIsEstimate }, last) {
  const leaves = departure !== null && !last;
  return [
    arrival !== null && `Arrives about ${formatTimetableTime(arrival)}`,
    stayOf(stop) > 0 && `Stays ${formatDuration(stayOf(stop) * 60)}`,
    leaves && `Leaves ${departureIsEstimate ? 'about ' : ''}${formatTimetableTime(departure)}`,
  ];
}

const detailsLine = (stop) => [
  STOP_TYPES[stop.type].label,
  stop.linkedStopId && 'Follows the hotel',
  ...shownDetails(stop).map(({ kind, label, text }) =>
    kind === 'choice' ? text : `${label}: ${text}`,
  ),
];

const clockChange = (minutes) =>
  `Clocks go ${minutes > 0 ? 'forward' : 'back'} ${formatDuration(Math.abs(minutes) * 60)}`;

function Line({ parts, lines }) {
  const text = parts.filter(Boolean).join(' · ');
  if (!text) return null;
  return (
    <Text variant="small" color="textSoft" numberOfLines={lines}>
      {text}
    </Text>
  );
}

/** A stop with its timetable. Selected, it shows its text in full, and its tools. */
export function StopRow({ dayId, color, stop, times, last, selected }) {
  const styles = useStyles();
  const { select, openSheet } = useControls();
  const lines = selected ? undefined : 2;

  return (
    <View testID="stop-row" style={[styles.row, selected && styles.selected]}>
      {!last && !selected && <Rail color={color} style={styles.rail} />}
      <Touchable
        aria-expanded={selected}
        onPress={() => select(selected ? null : stop.id)}
        style={styles.body}
      >
        <StopDisc type={stop.type} />
        <View style={styles.words}>
          <View style={styles.title}>
            {times.planned !== null && (
              <Text variant="smallStrong" color="label">
                {formatTimetableTime(times.planned)}
              </Text>
            )}
            <Text variant="strong" testID="stop-name">
              {stop.name}
            </Text>
          </View>
          <Line parts={detailsLine(stop)} lines={lines} />
          <Line parts={timetableLine(stop, times, last)} />
          {!!stop.note && (
            <Text variant="small" numberOfLines={lines}>
              {stop.note}
            </Text>
          )}
          {times.clockChangeMin !== 0 && (
            <Pill tone="info" icon="earth-europe" label={clockChange(times.clockChangeMin)} />
          )}
          {times.warning && (
            <Pill tone="warning" icon="clock" label={times.warning} style={styles.warning} />
          )}
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <RoundButton
          icon="pen"
          label={`Edit ${stop.name}`}
          onPress={() => openSheet({ kind: 'changeStop', dayId, stopId: stop.id })}
        />
        <Sortable.Handle>
          <View testID="grip" style={styles.grip}>
            <Icon name="grip-vertical" size={16} color="textSoft" />
          </View>
        </Sortable.Handle>
      </View>
      {selected && <StopTools stopId={stop.id} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space, tones }) => ({
  row: { borderRadius: radius.md, backgroundColor: colors.card },
  selected: { backgroundColor: tones.info.fill },
  rail: { top: size.target },
  body: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: 2 },
  title: { minHeight: 40, justifyContent: 'center', marginRight: 2 * size.target - space.sm },
  warning: { marginTop: space.xs },
  buttons: { position: 'absolute', top: 6, right: 0, flexDirection: 'row' },
  grip: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
}));
