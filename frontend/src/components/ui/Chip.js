import { makeStyles } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A small choice. `color` tints the icon while the chip is not selected. */
export function Chip({ label, icon, color = 'primary', selected, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={14} color={selected ? 'onPrimary' : color} />}
      <Text variant="smallStrong" color={selected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  chip: {
    minHeight: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
