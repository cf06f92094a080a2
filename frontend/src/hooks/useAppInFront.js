import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while another app, the lock screen or another browser tab hides this one. */
export const useAppInFront = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
