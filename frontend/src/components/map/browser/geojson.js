const position = ({ lat, lon }) => [lon, lat];

const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const pointFeature = (point, properties) => feature('Point', position(point), properties);

export const lineFeature = (points, properties) =>
  feature('LineString', points.map(position), properties);

export const collection = (features) => ({ type: 'FeatureCollection', features });
