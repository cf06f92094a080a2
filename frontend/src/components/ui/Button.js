import { useBusyPress } from '../../hooks/useBusyPress.js';
import { makeStyles } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const INK = {
  primary: 'onPrimary',
  secondary: 'primary',
  quiet: 'primary',
  danger: 'onDanger',
  accent: 'onAccent',
};

/** While the promise of `onPress` is pending the button is busy, and ignores further presses. */
export function Button({ label, icon, kind = 'primary', compact, busy, onPress, style, ...props }) {
  const styles = useStyles();
  const [working, press] = useBusyPress(onPress, busy);
  return (
    <Touchable
      label={label}
      aria-busy={working}
      onPress={press}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
      {...props}
    >
      {working && <Spinner color={INK[kind]} />}
      {!working && icon && <Icon name={icon} size={compact ? 14 : 16} color={INK[kind]} />}
      <Text
        variant={compact ? 'smallStrong' : 'strong'}
        color={INK[kind]}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  button: {
    minHeight: size.field,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.lg, borderRadius: radius.lg },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.primary },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.danger },
  accent: { backgroundColor: colors.accent },
}));
