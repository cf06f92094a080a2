import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme/index.js';

/** Whether there is room for two panes side by side. */
export function useWide() {
  return useWindowDimensions().width >= useTheme().size.wide;
}
