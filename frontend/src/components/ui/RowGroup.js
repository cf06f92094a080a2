import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { Card } from './Card.js';

/** A card of rows with a line between them. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children).map((row) => (
        <View key={row.key} style={styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The line overlaps the row above, so the first row and an empty one show none.
  divided: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.line },
}));
