import { format } from 'date-fns/format';
import { View } from 'react-native';
import { useOnline } from '../../stores/connectionStore.js';
import { makeStyles, useTheme } from '../../theme/index.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

/** Shows while the server is out of reach. `checkedAt` is when it last confirmed the content. */
export function OfflineStrip({ checkedAt }) {
  const styles = useStyles();
  const { text } = useTheme().tones.warning;
  if (useOnline()) return null;
  return (
    <View role="status" style={styles.strip}>
      <Icon name="plug-circle-xmark" size={14} color={text} />
      <Text variant="smallStrong" style={styles.words}>
        {checkedAt ? `Offline · last checked ${format(checkedAt, 'd MMM, HH:mm')}` : 'Offline'}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space, tones }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: tones.warning.fill,
  },
  words: { flexShrink: 1, color: tones.warning.text },
}));
