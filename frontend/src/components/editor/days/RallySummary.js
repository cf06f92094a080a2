import { useNavigation } from '@react-navigation/native';
import { Row } from '../../layout/Row.js';
import { Stack } from '../../layout/Stack.js';
import { TotalsLine } from '../../program/TotalsLine.js';
import { UpdateRoutesButton } from '../../program/UpdateRoutesButton.js';
import { Chip } from '../../ui/Chip.js';
import { useControls, useOpenDraft } from '../editorContext.js';

/** What concerns the whole rally, above its days. */
export function RallySummary() {
  const navigation = useNavigation();
  const { days } = useOpenDraft();
  const { rallyId, openSheet } = useControls();
  const staleDays = days.filter((day) => day.stages.some((stage) => stage.stale));

  return (
    <Stack gap="sm">
      <Row wrap>
        <Chip
          icon="calendar-days"
          label="Name and dates"
          onPress={() => navigation.navigate('EditRally', { rallyId })}
        />
        <Chip icon="road" label="Road options" onPress={() => openSheet({ kind: 'roadOptions' })} />
      </Row>
      {days.some((day) => day.stages.length > 0) && <TotalsLine days={days} />}
      {staleDays.length > 1 && <UpdateRoutesButton rallyId={rallyId} />}
    </Stack>
  );
}
