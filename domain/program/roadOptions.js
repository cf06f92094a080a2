/** `road` is the key in a stage's `uses`. */
export const ROAD_OPTIONS = {
  avoidMotorways: { label: 'Avoid motorways', road: 'motorway', noun: 'a motorway' },
  avoidTolls: { label: 'Avoid tolls', road: 'toll', noun: 'a toll road' },
  avoidFerries: { label: 'Avoid ferries', road: 'ferry', noun: 'a ferry' },
};

export const DEFAULT_ROAD_OPTIONS = Object.freeze({
  avoidMotorways: true,
  avoidTolls: false,
  avoidFerries: false,
});

export const roadOptionsOf = (stage, rallyOptions) => stage.roadOptions ?? rallyOptions;

/** "Uses a toll road", with "anyway" where the options asked to avoid it. */
export function roadNotes(stage, rallyOptions) {
  const options = roadOptionsOf(stage, rallyOptions);
  return Object.entries(ROAD_OPTIONS)
    .filter(([, { road }]) => stage.uses?.[road])
    .map(([option, { road, noun }]) => ({
      road,
      unwanted: options[option],
      text: `Uses ${noun}${options[option] ? ' anyway' : ''}`,
    }));
}
