import { Modal, ScrollView, View } from 'react-native';
import { answerQuestion, useQuestion } from '../../stores/dialogStore.js';
import { makeStyles } from '../../theme/index.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

export function ConfirmDialog() {
  const styles = useStyles();
  const question = useQuestion();
  if (!question) return null;

  const { title, message, confirmLabel = 'OK', cancelLabel = 'Cancel', destructive } = question;
  const cancel = () => answerQuestion(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={cancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {!!message && <Text color="textSoft">{message}</Text>}
          <View style={styles.answers}>
            <Button kind="secondary" label={cancelLabel} onPress={cancel} style={styles.answer} />
            <Button
              kind={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answerQuestion(true)}
              style={styles.answer}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.huge,
  },
  dialog: {
    width: '100%',
    maxWidth: 460,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    ...shadow.floating,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  answer: { flexGrow: 1 },
}));
