import { View } from 'react-native';
import { makeStyles, useTheme } from '../../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Pill({ label, icon, tone = 'neutral', style }) {
  const styles = useStyles();
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="smallStrong" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
}));
