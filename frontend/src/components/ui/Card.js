import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { Touchable } from './Touchable.js';

/** `flush` leaves out the padding, for pictures and list rows that reach the edge. */
export function Card({ flush, style, ...props }) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />;
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.lg,
    ...shadow.card,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
}));
