import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { Text } from './Text.js';

/** A count of things that wait. Nothing shows for zero. */
export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" color="onAccent">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
