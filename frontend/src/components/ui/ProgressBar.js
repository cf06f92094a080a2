import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, style }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${value * 100}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.line },
  done: { height: 8, borderRadius: radius.round, backgroundColor: colors.primary },
}));
