import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** What every field shares: the label above, the box, and the error or hint below. */
export function FieldFrame({ label, hideLabel, icon, error, hint, focused, children, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {icon && <Icon name={icon} size={16} color="textSoft" style={styles.icon} />}
        {children}
      </View>
      {!!(error || hint) && (
        <Text
          key={error ? 'error' : 'hint'}
          role={error ? 'alert' : undefined}
          variant={error ? 'smallStrong' : 'small'}
          color={error ? 'danger' : 'textSoft'}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  icon: { marginLeft: space.md },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primary}` },
  wrong: { borderColor: colors.danger },
}));
