/**
 * Turns as a roadbook prints them, to be read against the trip meter: `intervalM` since the turn
 * before, and `totalM` since the start of the stage.
 */
export function turnList(turns) {
  let totalM = 0;
  return turns.map(({ kind, text }, index) => {
    const intervalM = turns[index - 1]?.distanceM ?? 0;
    totalM += intervalM;
    return { kind, text, intervalM, totalM };
  });
}
