import { View } from 'react-native';
import { useTheme } from '../../theme/index.js';

/** Children one below the other. `gap` is a key of the theme's spacing. */
export function Stack({ gap = 'md', style, ...props }) {
  const { space } = useTheme();
  return <View style={[{ gap: space[gap] }, style]} {...props} />;
}
