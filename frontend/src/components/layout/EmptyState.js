import { View } from 'react-native';
import { makeStyles } from '../../theme/index.js';
import { IconDisc } from '../ui/IconDisc.js';
import { Text } from '../ui/Text.js';

/** Says why there is nothing here. Its children are the buttons that say what to do next. */
export function EmptyState({ icon, tone, title, message, children }) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {icon && <IconDisc icon={icon} tone={tone} size={72} />}
      <Text variant="heading" heading={2} center>
        {title}
      </Text>
      {!!message && (
        <Text color="textSoft" center>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
  actions: { alignSelf: 'stretch', gap: space.md, marginTop: space.sm },
}));
