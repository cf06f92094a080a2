import { PickerField } from './PickerField';

/** The value is `HH:mm`, or '' for none. */
export function TimeField(props) {
  return <PickerField mode="time" clearable {...props} />;
}
