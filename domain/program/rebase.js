import { dequal } from 'dequal/lite';
import { Refusal } from '../refusal.js';
import { findStage, findStop } from './lookup.js';
import { stopContent } from './stages.js';

const isClash = (seen, current, mine) =>
  mine !== undefined && !dequal(seen ?? null, current ?? null) && !dequal(mine, current ?? null);

function refuseClash(what, seen, current, mine) {
  const fields = Object.keys(mine).filter((key) => isClash(seen[key], current[key], mine[key]));
  if (fields.length > 0) throw new Refusal('edit_clash', { what, fields });
}

const flattened = ({ details, ...rest }) => ({ ...rest, ...details });

const dayIn = (program, dayId) => program.days.find(({ id }) => id === dayId);

/** Where the stop to follow has left the day, the nearest one before it takes its place. */
function survivingAnchor({ afterStopId, stopId }, dayId, seen, current) {
  if (!afterStopId) return afterStopId;
  const present = (id) => id !== stopId && findStop(current, id)?.day.id === dayId;
  const was = findStop(seen, afterStopId);
  if (!was || present(afterStopId)) return afterStopId;
  return was.day.stops.slice(0, was.stop.order).findLast(({ id }) => present(id))?.id ?? null;
}

const REBASES = {
  addStop(edit, seen, current) {
    const { id, ...changes } = edit.stop;
    const saved = findStop(current, id);
    // An earlier try was stored and only its answer was lost.
    if (saved) return { type: 'changeStop', dayId: saved.day.id, stopId: id, changes };
    return { ...edit, afterStopId: survivingAnchor(edit, edit.dayId, seen, current) };
  },

  changeStop(edit, seen, current) {
    const [was, is] = [findStop(seen, edit.stopId), findStop(current, edit.stopId)];
    if (!was || !is) return edit;
    refuseClash(is.stop.name, flattened(was.stop), flattened(is.stop), flattened(edit.changes));
    return { ...edit, dayId: is.day.id };
  },

  deleteStop(edit, seen, current) {
    const [was, is] = [findStop(seen, edit.stopId), findStop(current, edit.stopId)];
    if (was && is && !dequal(stopContent(was.stop), stopContent(is.stop))) {
      throw new Refusal('edit_clash', { what: is.stop.name });
    }
    return edit;
  },

  moveStop: (edit, seen, current) => ({
    ...edit,
    afterStopId: survivingAnchor(edit, edit.toDayId ?? edit.dayId, seen, current),
  }),

  shapeStage(edit, seen, current) {
    const [was, is] = [findStage(seen, edit.stageId), findStage(current, edit.stageId)];
    const { waypoints, roadOptions } = edit;
    if (was && is) refuseClash('this stage', was.stage, is.stage, { waypoints, roadOptions });
    return edit;
  },

  setDayTitle(edit, seen, current) {
    const [was, is] = [dayIn(seen, edit.dayId), dayIn(current, edit.dayId)];
    if (was && is) refuseClash("this day's title", was, is, { title: edit.title });
    return edit;
  },

  setRoadOptions(edit, seen, current) {
    refuseClash('the road options', seen, current, { roadOptions: edit.roadOptions });
    return edit;
  },

  removeDay(edit, seen, current) {
    const contents = (program) => dayIn(program, edit.dayId)?.stops.map(stopContent);
    if (!dequal(contents(seen), contents(current))) {
      throw new Refusal('edit_clash', { what: 'this day' });
    }
    return edit;
  },

  batch: (edit, seen, current) => ({
    ...edit,
    edits: edit.edits.map((step) => rebaseEdit(step, seen, current)),
  }),
};

/**
 * Carries an edit made while looking at `seen` over to the newer `current`. Refuses with
 * `edit_clash` where it would overwrite what someone else changed in between.
 */
export const rebaseEdit = (edit, seen, current) =>
  REBASES[edit.type]?.(edit, seen, current) ?? edit;
