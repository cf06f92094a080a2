import { useController } from 'react-hook-form';
import { TextField } from './TextField.js';

/** Binds a field that takes `value`, `onChange` and `error` to react-hook-form. */
export function FormField({ control, name, as: Field = TextField, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return <Field {...{ ref, value, onChange, onBlur }} error={error?.message} {...props} />;
}
