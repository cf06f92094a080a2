/** Leaves out tracks, drives and car parks. */
export const PUBLIC_ROADS = { min_road_class: 'residential' };

/** For each point `{name, distanceM, isTrack}` of the nearest drivable road, or null. */
export async function nearestRoads(engine, points, searchFilter) {
  const answers = await engine.locate({
    costing: 'auto',
    verbose: true,
    locations: points.map(({ lat, lon }) => ({ lat, lon, search_filter: searchFilter })),
  });
  return answers.map(({ edges }) => {
    if (!edges?.length) return null;
    const [{ edge, edge_info: info, distance }] = edges;
    return {
      name: info.names?.[0] ?? null,
      distanceM: distance,
      isTrack: edge.classification.use === 'track',
    };
  });
}
