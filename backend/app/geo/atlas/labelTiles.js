import polyline from '@mapbox/polyline';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { tileBox } from '../mercator.js';

const EXTENT = 4096;
const BUFFER = 128;

function toFeature({ type, properties, lines }) {
  const parts = lines.split(' ').map((line) => polyline.decode(line));
  const coordinates = { Polygon: parts, LineString: parts[0], Point: parts[0][0] }[type];
  return { type: 'Feature', properties: JSON.parse(properties), geometry: { type, coordinates } };
}

/** Makes the function that draws a vector tile of everything on the map but the roads' lines. */
export function labelTileMaker(db) {
  const shapesIn = db.prepare(
    `SELECT layer, type, properties, lines FROM shapes
     WHERE east >= ? AND north >= ? AND west <= ? AND south <= ?
       AND first_zoom <= ? AND last_zoom >= ?`,
  );
  return (tile) => {
    const { z, x, y } = tile;
    const featuresByLayer = {};
    for (const shape of shapesIn.iterate(...tileBox(tile, BUFFER / EXTENT), z, z)) {
      (featuresByLayer[shape.layer] ??= []).push(toFeature(shape));
    }
    const layers = Object.entries(featuresByLayer).map(([layer, features]) => [
      layer,
      geoJSONToTile({ type: 'FeatureCollection', features }, z, x, y, {
        extent: EXTENT,
        buffer: BUFFER,
        clip: true,
      }),
    ]);
    return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT });
  };
}
