import { memo, useMemo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { ATLAS } from '../../../theme/atlas.js';
import { useTheme } from '../../../theme/index.js';
import { lineLook } from '../lineLook.js';
import { toCoordinate } from './coordinates.js';

const DASH_AND_GAP = [10, 7];

// Until the map has said what it shows: about right for a day's drive.
const USUAL_METRES_PER_POINT = 100;

// Google measures dashes in pixels on Android, and in metres of road on iOS.
function dashPattern(metresPerPoint) {
  const unit =
    Platform.OS === 'ios' ? (metresPerPoint ?? USUAL_METRES_PER_POINT) : PixelRatio.get();
  return DASH_AND_GAP.map((points) => points * unit);
}

const withOpacity = (hex, opacity) => hex + Math.round(opacity * 255).toString(16);

export const PhoneLine = memo(function PhoneLine({ line, metresPerPoint }) {
  const { routeEdge } = useTheme().dark ? ATLAS.dark : ATLAS.light;
  const coordinates = useMemo(() => line.points.map(toCoordinate), [line.points]);
  const { width, opacity, rank } = lineLook(line);

  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={withOpacity(routeEdge, opacity)}
        strokeWidth={width + 4}
        zIndex={rank * 2}
      />
      <Polyline
        testID={`line-${line.id}`}
        coordinates={coordinates}
        strokeColor={withOpacity(line.color, opacity)}
        strokeWidth={width}
        zIndex={rank * 2 + 1}
        lineCap={line.dashed ? 'butt' : 'round'}
        lineDashPattern={line.dashed ? dashPattern(metresPerPoint) : undefined}
        tappable={Boolean(line.onPress)}
        onPress={() => line.onPress()}
      />
    </>
  );
});
