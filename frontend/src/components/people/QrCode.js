import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { useTheme } from '../../theme/index.js';

// Scanners expect a light margin four modules wide.
const OPTIONS = { ecc: 'M', border: 4 };

const pathOf = (rows) =>
  rows.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : ''))).join('');

/** Drawn on the device, so that the link goes to no other service. */
export function QrCode({ text, label, size }) {
  const { colors } = useTheme();
  const { data, size: modules } = encode(text, OPTIONS);
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${modules} ${modules}`}>
        <Rect width={modules} height={modules} rx={2} fill={colors.paper} />
        <Path d={pathOf(data)} fill={colors.ink} />
      </Svg>
    </View>
  );
}
