import { useLayoutEffect } from 'react';

/** Props for a textarea that grows with its text. With a real keyboard, Enter calls `onEnter`. */
export function useGrowingField(ref, text, onEnter) {
  useLayoutEffect(() => {
    const field = ref.current;
    field.style.setProperty('height', 'auto');
    field.style.setProperty('height', `${field.scrollHeight}px`);
  }, [ref, text]);

  function onKeyPress(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    if (matchMedia('(pointer: coarse)').matches) return;
    event.preventDefault();
    onEnter();
  }

  return { rows: 1, onKeyPress };
}
