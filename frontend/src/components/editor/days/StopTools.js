import { findStop } from '@rally-roadbook/domain/program/lookup.js';
import { View } from 'react-native';
import { newId } from '../../../services/ids.js';
import { makeStyles } from '../../../theme/index.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { Touchable } from '../../ui/Touchable.js';
import { useControls, useOpenDraft } from '../editorContext.js';
import { deleteStop, duplicateStop, reorderStop } from '../quickEdits.js';
import { useRevealed } from './scrolling.js';

/** What can be done with the selected stop. It also keeps that stop in view as it moves. */
export function StopTools({ stopId }) {
  const styles = useStyles();
  const draft = useOpenDraft();
  const { rallyId, select, openSheet, choosePoint } = useControls();
  const found = findStop(draft, stopId);
  const wholeRow = useRevealed(found && found.stop.order + 1);
  // The grid lets go of a deleted stop one render after the draft.
  if (!found) return null;

  const { day, stop } = found;
  const idAt = (offset) => day.stops[stop.order + offset]?.id ?? null;
  const moveAfter = (afterStopId) => reorderStop(rallyId, { dayId: day.id, stopId, afterStopId });

  async function duplicate() {
    const id = newId();
    if (await duplicateStop(rallyId, found, id)) select(id);
  }

  return (
    <>
      <View ref={wholeRow} collapsable={false} style={styles.outline} />
      <View role="toolbar" aria-label={stop.name} style={styles.tools}>
        <Tool
          icon="arrow-up"
          label="Move up"
          disabled={!idAt(-1)}
          onPress={() => moveAfter(idAt(-2))}
        />
        <Tool
          icon="arrow-down"
          label="Move down"
          disabled={!idAt(1)}
          onPress={() => moveAfter(idAt(1))}
        />
        <Tool
          icon="calendar-day"
          label="Other day"
          disabled={draft.days.length === 1}
          onPress={() => openSheet({ kind: 'moveToDay', stopId })}
        />
        <Tool icon="clone" label="Duplicate" onPress={duplicate} />
        <Tool
          icon="location-crosshairs"
          label="Move pin"
          onPress={() => choosePoint({ stopId, prompt: `Press the map where ${stop.name} is.` })}
        />
        <Tool
          icon="trash"
          label="Delete"
          color="danger"
          onPress={() => deleteStop(rallyId, found)}
        />
      </View>
    </>
  );
}

function Tool({ icon, label, color = 'primary', ...props }) {
  const styles = useStyles();
  return (
    <Touchable label={label} style={styles.tool} {...props}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  outline: { position: 'absolute', top: 0, bottom: 0, width: 1, pointerEvents: 'none' },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.xs },
  tool: {
    flexGrow: 1,
    flexBasis: 77,
    minHeight: size.field,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
}));
