import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  hovered: { opacity: 0.9 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

/** Anything that can be tapped. It shows the press, and is a button unless `role` says otherwise. */
export function Touchable({ role = 'button', label, disabled, onPress, style, ...props }) {
  // react-native-web answers the space bar for buttons only.
  const pressOnSpace = (event) => {
    if (role === 'button' || disabled || event.key !== ' ') return;
    event.preventDefault();
    onPress(event);
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressOnSpace}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
