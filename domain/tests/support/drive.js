import polyline from '@mapbox/polyline';

export const stop = (type, name, lat, note = null) => ({ type, name, lat, lon: 1.5, note });
export const stage = (lats, waypoints = []) => ({
  geometry: polyline.encode(lats.map((lat) => [lat, 1.5])),
  waypoints,
});

export const day = {
  name: 'Day 1',
  stops: [
    stop('start', 'Ordino', 42.5),
    stop('meal', 'Café & Bar <Süd>', 42.6, 'Table 4\n🍷'),
    stop('hotel', '1984', 42.7),
  ],
  stages: [
    stage(
      [42.5, 42.55, 42.6],
      [
        { lat: 42.52, lon: 1.5, name: "Coll d'Ordino" },
        { lat: 42.58, lon: 1.5 },
      ],
    ),
    stage([42.6, 42.7]),
  ],
};
