import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/**
 * react-hook-form checked by `schema`, with `submit()`, which hands the parsed values to `save`.
 * A refusal shows at the field that `fieldOf` names for its code, and otherwise as `failure`.
 */
export function useSavingForm({ schema, defaultValues, save, fieldOf = {} }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  const submit = form.handleSubmit(async (values) => {
    try {
      await save(values);
    } catch ({ code, message }) {
      form.setError(fieldOf[code] ?? 'root', { message });
    }
  });

  return {
    ...form,
    // Enter in a field submits too, and is not held back by the busy button.
    submit: () => (isSubmitting ? undefined : submit()),
    saving: isSubmitting,
    saved: isSubmitSuccessful,
    dirty: isDirty,
    failure: errors.root?.message,
  };
}
