import { create } from 'zustand';
import { onForget } from './forgetting.js';

const MOST_AT_ONCE = 2;

const useToastStore = create(() => ({ toasts: [] }));
let lastId = 0;

export const useToasts = () => useToastStore(({ toasts }) => toasts);

/** A passing message. `options` are `{title, tone, icon, action: {label, onPress}}`. Returns its id. */
export function toast(message, options) {
  const id = ++lastId;
  useToastStore.setState(({ toasts }) => ({
    toasts: [
      ...toasts.filter((other) => other.message !== message),
      { id, message, ...options },
    ].slice(-MOST_AT_ONCE),
  }));
  return id;
}

export function toastError(error) {
  if (error.code !== 'cancelled') toast(error.message, { tone: 'danger' });
}

export function dismissToast(id) {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other.id !== id) }));
}

onForget({ everything: () => useToastStore.setState({ toasts: [] }) });
