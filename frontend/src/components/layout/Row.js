import { View } from 'react-native';
import { useTheme } from '../../theme/index.js';

/** Children side by side. `gap` is a key of the theme's spacing. */
export function Row({ gap = 'sm', wrap, spread, style, ...props }) {
  const { space } = useTheme();
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space[gap] },
        wrap && { flexWrap: 'wrap' },
        spread && { justifyContent: 'space-between' },
        style,
      ]}
      {...props}
    />
  );
}
