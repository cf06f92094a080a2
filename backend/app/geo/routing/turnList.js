/** Our kinds of turn, with Valhalla's maneuver types. Any other type carries straight on. */
const MANEUVER_TYPES = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  slightRight: [9, 18, 20, 23],
  right: [10],
  sharpRight: [11],
  uTurn: [12, 13],
  sharpLeft: [14],
  left: [15],
  slightLeft: [16, 19, 21, 24],
  merge: [25, 37, 38],
  roundabout: [26],
  ferry: [28, 29],
};
const ROUNDABOUT_EXIT = 27;

const kindOf = (type) =>
  Object.keys(MANEUVER_TYPES).find((kind) => MANEUVER_TYPES[kind].includes(type)) ?? 'straight';

/** `[{kind, text, distanceM}]`, each distance to the next turn, adding up to `totalM` exactly. */
export function turnList(maneuvers, totalM) {
  const turns = [];
  for (const { type, instruction, length } of maneuvers) {
    const distanceM = Math.round(length * 1000);
    // The entry into a roundabout has named the exit already.
    if (type === ROUNDABOUT_EXIT && turns.at(-1)?.kind === 'roundabout') {
      turns.at(-1).distanceM += distanceM;
    } else {
      turns.push({ kind: kindOf(type), text: instruction.replace(/\.$/, ''), distanceM });
    }
  }
  const roundingM = turns.reduce((rest, turn) => rest - turn.distanceM, totalM);
  const longest = turns.reduce((a, b) => (b.distanceM > a.distanceM ? b : a));
  longest.distanceM += roundingM;
  return turns;
}
