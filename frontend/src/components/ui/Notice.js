import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme/index.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const ICONS = {
  success: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
};

/** A message in the flow of a page. Its children are text, and `action` holds a button's props. */
export function Notice({ tone = 'info', icon, title, action, children, style }) {
  const styles = useStyles();
  const { fill, text } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: fill }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'circle-info'} color={text} style={styles.icon} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="strong" style={{ color: text }}>
            {title}
          </Text>
        )}
        {!!children && <Text style={{ color: text }}>{children}</Text>}
        {action && <Button kind="secondary" compact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  icon: { marginTop: 3 },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
}));
