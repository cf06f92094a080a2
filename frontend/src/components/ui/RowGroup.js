import { Children } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { Card } from './Card.js';

/** A card of rows with a line between them. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
}));
