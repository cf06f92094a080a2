import { create } from 'zustand';
import { onForget } from './forgetting.js';

const useDialogStore = create(() => ({ question: null }));

export const useQuestion = () => useDialogStore(({ question }) => question);

export function answerQuestion(yes) {
  useDialogStore.getState().question?.resolve(yes);
  useDialogStore.setState({ question: null });
}

/** Asks `{title, message, confirmLabel, cancelLabel, destructive}` and answers true or false. */
export function confirm(question) {
  answerQuestion(false);
  return new Promise((resolve) => useDialogStore.setState({ question: { ...question, resolve } }));
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

onForget({ everything: () => answerQuestion(false) });
