import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../stores/dialogStore.js';

/** Asks before a screen with unsaved input is left. Call what it returns once the input is saved. */
export function useLeaveGuard(dirty) {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
