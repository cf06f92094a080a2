export const geoRefusals = {
  no_route: [422, 'No drivable route between these points'],
  no_region: [503, 'This server has no map yet. Its operator needs to load a region.'],
  engine_fault: [503, 'The route planner is not working just now. Try again in a moment.'],
  engine_missing: [
    503,
    ({ reason }) =>
      'The routing engine could not be loaded. It runs on Linux (x64 or arm64, with libbsd0 ' +
      `installed) and on Apple-silicon macOS; elsewhere use WSL or Docker. ${reason}`,
  ],
  map_busy: [503, 'The map is busy. Try again in a moment.'],
};
