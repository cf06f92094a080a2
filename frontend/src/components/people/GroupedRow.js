import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';

/** One slice of a card, for a list too long to draw as a single card. */
export function GroupedRow({ first, last, children }) {
  const styles = useStyles();
  return <View style={[styles.row, first && styles.first, last && styles.last]}>{children}</View>;
}

const useStyles = makeStyles(({ colors, radius }) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
