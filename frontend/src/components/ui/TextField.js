import { useState } from 'react';
import { TextInput } from 'react-native';
import { makeStyles, useTheme } from '../../theme/index.js';
import { FieldFrame } from './FieldFrame.js';

/** `onChange` gets the text, as in every field. Other props, `ref` too, go to the TextInput. */
export function TextField({
  label,
  hideLabel,
  icon,
  error,
  hint,
  trailing,
  value,
  onChange,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...input
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, icon, error, hint, focused, style }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        value={String(value ?? '')}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.textSoft}
        style={[styles.input, input.multiline && styles.multiline, inputStyle]}
        {...input}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ colors, font, space, type }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.md,
    color: colors.text,
    fontFamily: font.regular,
    fontSize: type.body.fontSize,
    // The frame draws the focus ring, around the icon too.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
}));
