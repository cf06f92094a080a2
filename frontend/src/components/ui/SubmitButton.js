import { Button } from './Button.js';
import { Notice } from './Notice.js';

/** Submits a `useSavingForm`, and says above itself why a save failed. */
export function SubmitButton({ form, ...button }) {
  return (
    <>
      {!!form.failure && <Notice tone="danger">{form.failure}</Notice>}
      <Button busy={form.saving} onPress={form.submit} {...button} />
    </>
  );
}
