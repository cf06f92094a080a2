import { View } from 'react-native';
import { useTheme } from '../../theme/index.js';

/** The centred column of a page, with its side margins. `width` is form, reading or content. */
export function Column({ width = 'reading', style, ...props }) {
  const { size, space } = useTheme();
  return (
    <View
      style={[
        { width: '100%', maxWidth: size[width], alignSelf: 'center', paddingHorizontal: space.lg },
        style,
      ]}
      {...props}
    />
  );
}
