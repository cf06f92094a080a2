import { Row } from '../../layout/Row.js';
import { Stack } from '../../layout/Stack.js';
import { Chip } from '../../ui/Chip.js';
import { Text } from '../../ui/Text.js';

/** One of `options`, each `{value, label, icon?, color?}`. Unless `required`, a second press clears it. */
export function ChoiceField({ label, options, required, value, onChange }) {
  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Row wrap>
        {options.map(({ value: own, ...chip }) => (
          <Chip
            key={own}
            {...chip}
            selected={own === value}
            onPress={() => onChange(own === value && !required ? '' : own)}
          />
        ))}
      </Row>
    </Stack>
  );
}
