import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { toDegrees } from '../mercator.js';

const POINT = 1;
/** How far apart, in tile units, the two halves of a way that a tile edge cut may end. */
const CUT_TOLERANCE = 8;

/** House numbers, trees and nameless buildings are most of the data, and of no use to us. */
const isWorthKeeping = ({ type, properties: tags }) =>
  'name' in tags || 'tourism' in tags || (type === POINT ? 'amenity' in tags : !tags.building);

const osmTags = (properties) =>
  Object.fromEntries(
    Object.entries(properties)
      .filter(([key]) => !key.startsWith('@'))
      .map(([key, value]) => [key, String(value)]),
  );

/**
 * Turns OpenStreetMap QA tiles back into nodes and ways. The tiles have no node ids, so ways that
 * share a position get a shared node, which is what makes a junction.
 */
export function stitchTiles(tiles) {
  const nodes = [];
  const ways = [];
  const nodeIds = new Map();
  const cutsByWay = new Map();

  function joinAtCut(wayId, position) {
    if (!cutsByWay.has(wayId)) cutsByWay.set(wayId, []);
    const cuts = cutsByWay.get(wayId);
    const otherHalf = cuts.find(
      ({ x, y }) => Math.hypot(x - position.x, y - position.y) <= CUT_TOLERANCE,
    );
    if (!otherHalf) cuts.push(position);
    return otherHalf ?? position;
  }

  for (const tile of tiles) {
    const layer = new VectorTile(new Pbf(tile.bytes)).layers.osm;
    const { extent } = layer;
    const inWorld = ({ x, y }) => ({ x: tile.x * extent + x, y: tile.y * extent + y });
    const addNode = ({ x, y }, tags) =>
      nodes.push({ id: nodes.length + 1, ...toDegrees(x, y, extent * 2 ** tile.z), tags });

    function nodeOfWay(wayId, point) {
      const onEdge = Math.min(point.x, point.y) <= 0 || Math.max(point.x, point.y) >= extent;
      const position = onEdge ? joinAtCut(wayId, inWorld(point)) : inWorld(point);
      const key = `${position.x} ${position.y}`;
      if (!nodeIds.has(key)) nodeIds.set(key, addNode(position, {}));
      return nodeIds.get(key);
    }

    for (let index = 0; index < layer.length; index++) {
      const feature = layer.feature(index);
      if (!isWorthKeeping(feature)) continue;
      const tags = osmTags(feature.properties);
      for (const points of feature.loadGeometry()) {
        if (feature.type === POINT) addNode(inWorld(points[0]), tags);
        else {
          const refs = points.map((point) => nodeOfWay(feature.properties['@id'], point));
          ways.push({ id: ways.length + 1, refs, tags });
        }
      }
    }
  }
  return { nodes, ways };
}
