import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useTheme } from '../../../theme/index.js';
import { MARKER_BOX, MarkerFace, spokenName, stackingOf } from '../MarkerFace.js';
import { toCoordinate, toPoint } from './coordinates.js';

// Long enough for the layout and the icon font.
const SETTLE_MS = 600;

export const PhoneMarker = memo(function PhoneMarker({ marker, captioned }) {
  const { id, kind, type, number, caption, detail, color, selected, muted, greyed } = marker;
  const { dark } = useTheme();
  const [height, setHeight] = useState(MARKER_BOX);

  // The map photographs a marker on every frame while it tracks it, so it does only after a change.
  const look = [
    kind,
    type,
    number,
    caption,
    detail,
    color,
    selected,
    muted,
    greyed,
    captioned,
    dark,
  ].join();
  const [settledLook, setSettledLook] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledLook(look), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Marker
      testID={`marker-${id}`}
      accessibilityLabel={spokenName(marker)}
      coordinate={toCoordinate(marker)}
      anchor={{ x: 0.5, y: MARKER_BOX / 2 / height }}
      zIndex={stackingOf(marker)}
      tracksViewChanges={settledLook !== look}
      stopPropagation
      draggable={Boolean(marker.onDragEnd)}
      onPress={() => marker.onPress?.()}
      onDragEnd={({ nativeEvent }) => marker.onDragEnd(toPoint(nativeEvent.coordinate))}
    >
      <View
        collapsable={false}
        style={styles.face}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <MarkerFace marker={marker} captioned={captioned} />
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({ face: { alignItems: 'center' } });
