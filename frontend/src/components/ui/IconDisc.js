import { View } from 'react-native';
import { useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';

/** The round icon that leads an entry: in a tone, or filled with `color`, such as a stop's. */
export function IconDisc({ icon, tone = 'info', color, size = 40 }) {
  const { tones, colors, radius } = useTheme();
  const { fill, text } = color ? { fill: color, text: colors.onMarker } : tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: fill,
      }}
    >
      <Icon name={icon} size={size * 0.42} color={text} />
    </View>
  );
}
