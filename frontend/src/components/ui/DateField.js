import { PickerField } from './PickerField';

/** The value is `YYYY-MM-DD`, or '' for none. `min` is the earliest date on offer. */
export function DateField(props) {
  return <PickerField mode="date" {...props} />;
}
