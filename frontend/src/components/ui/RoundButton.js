import { useBusyPress } from '../../hooks/useBusyPress.js';
import { makeStyles } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Spinner } from './Spinner.js';
import { Touchable } from './Touchable.js';

const INK = {
  plain: 'primary',
  card: 'primary',
  glass: 'onHeader',
  primary: 'onPrimary',
  accent: 'onAccent',
};

/** `glass` is for the blue header and for photos, `card` for floating over a map. */
export function RoundButton({ icon, kind = 'plain', size = 44, busy, onPress, style, ...props }) {
  const styles = useStyles();
  const [working, press] = useBusyPress(onPress, busy);
  return (
    <Touchable
      aria-busy={working}
      onPress={press}
      style={[styles.button, styles[kind], { width: size, height: size }, style]}
      {...props}
    >
      {working ? (
        <Spinner color={INK[kind]} />
      ) : (
        <Icon name={icon} size={size * 0.39} color={INK[kind]} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line, ...shadow.card },
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassEdge },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent, ...shadow.floating },
}));
