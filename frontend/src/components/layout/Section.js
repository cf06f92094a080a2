import { Text } from '../ui/Text.js';
import { Row } from './Row.js';
import { Stack } from './Stack.js';

/** Content under a label in small capitals. `action` is an element at the label's right. */
export function Section({ title, action, children, style }) {
  return (
    <Stack style={style}>
      <Row spread wrap>
        <Text variant="label" color="label" heading={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
