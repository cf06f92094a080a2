import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { Icon } from '../ui/Icon.js';
import { Touchable } from '../ui/Touchable.js';

/** A checkbox whose children can be tapped as well. */
export function TickRow({ checked, onChange, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[styles.row, style]}
      {...props}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Icon name="check" size={14} color="onPrimary" />}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
