import { Layer, Source } from '@vis.gl/react-maplibre';
import { useMemo } from 'react';
import { ATLAS } from '../../../theme/atlas.js';
import { useTheme } from '../../../theme/index.js';
import { lineLook } from '../lineLook.js';
import { FIRST_PLACE_LAYER } from './atlasLabels.js';

/** Drawn under every line, and so the one to ask which line the pointer is on. */
export const ROUTE_LAYER = 'route-edge';

const position = ({ lat, lon }) => [lon, lat];

const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

const collection = (features) => ({ type: 'FeatureCollection', features });

const lineFeature = (line) =>
  feature('LineString', line.points.map(position), {
    id: line.id,
    color: line.color,
    dashed: Boolean(line.dashed),
    ...lineLook(line),
  });

const gripFeatures = ({ from, to = from }) => [
  feature('LineString', [position(from), position(to)]),
  feature('Point', position(to)),
];

const ROUND = { 'line-join': 'round', 'line-cap': 'round', 'line-sort-key': ['get', 'rank'] };
const STROKE = {
  'line-color': ['get', 'color'],
  'line-width': ['get', 'width'],
  'line-opacity': ['get', 'opacity'],
};

/** The lines, and the grip by which the mouse pulls one. */
export function RouteLayers({ lines, grip, overAtlas }) {
  const { colors, dark, font } = useTheme();
  const { routeEdge } = dark ? ATLAS.dark : ATLAS.light;
  const data = useMemo(() => collection(lines.map(lineFeature)), [lines]);
  // On our own atlas the names of towns stay readable above a route.
  const beforeId = overAtlas ? FIRST_PLACE_LAYER : undefined;

  return (
    <>
      <Source id="routes" type="geojson" data={data}>
        <Layer
          id={ROUTE_LAYER}
          type="line"
          beforeId={beforeId}
          layout={ROUND}
          paint={{ ...STROKE, 'line-color': routeEdge, 'line-width': ['+', ['get', 'width'], 4] }}
        />
        <Layer
          id="route-solid"
          type="line"
          beforeId={beforeId}
          filter={['!', ['get', 'dashed']]}
          layout={ROUND}
          paint={STROKE}
        />
        <Layer
          id="route-dashed"
          type="line"
          beforeId={beforeId}
          filter={['get', 'dashed']}
          layout={{ ...ROUND, 'line-cap': 'butt' }}
          paint={{ ...STROKE, 'line-dasharray': [1.8, 1.2] }}
        />
        {overAtlas ? (
          <Layer
            id="route-direction"
            type="symbol"
            beforeId={beforeId}
            filter={['all', ['!', ['get', 'dashed']], ['>', ['get', 'rank'], 1]]}
            layout={{
              'symbol-placement': 'line',
              'symbol-spacing': 70,
              'text-field': '›',
              'text-font': [font.bold],
              'text-size': 17,
              'text-keep-upright': false,
              'text-allow-overlap': true,
              'text-ignore-placement': true,
            }}
            paint={{ 'text-color': routeEdge }}
          />
        ) : null}
      </Source>
      <Source id="grip" type="geojson" data={collection(grip ? gripFeatures(grip) : [])}>
        <Layer
          id="grip-band"
          type="line"
          paint={{ 'line-color': colors.text, 'line-width': 2, 'line-dasharray': [1, 2] }}
        />
        <Layer
          id="grip-knob"
          type="circle"
          filter={['==', ['geometry-type'], 'Point']}
          paint={{
            'circle-radius': 7,
            'circle-color': colors.card,
            'circle-stroke-color': colors.text,
            'circle-stroke-width': 3,
          }}
        />
      </Source>
    </>
  );
}
