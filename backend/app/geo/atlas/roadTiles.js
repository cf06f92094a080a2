import { ROAD_CLASS_ZOOMS } from '../routing/engineConfig.js';

/** Valhalla's vector tile, cut down to the layer and the properties that the map styles. */
export const roadTileMaker = (engine) => async (tile) =>
  tile.z < ROAD_CLASS_ZOOMS[0]
    ? new Uint8Array()
    : engine.tile({
        tile,
        tile_options: { exclude_layers: ['nodes', 'shortcuts', 'access_restrictions'] },
        filters: { action: 'include', attributes: ['edge.use', 'edge.tunnel', 'edge.bridge'] },
      });
