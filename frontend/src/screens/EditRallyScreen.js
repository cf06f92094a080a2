import { countOf, formatDay } from '@rally-roadbook/domain/format.js';
import { RallyForm } from '../components/rally/RallyForm.js';
import { Notice } from '../components/ui/Notice.js';
import { confirm } from '../stores/dialogStore.js';
import { changeRally } from '../stores/ralliesStore.js';
import { toast } from '../stores/toastStore.js';

const describe = ({ index, date, title, stopCount }) =>
  `Day ${index + 1}, ${formatDay(date)}${title ? ` (${title})` : ''}: ${countOf(stopCount, 'stop')}`;

const confirmDropping = (days) =>
  confirm({
    title: `Delete ${countOf(days.length, 'day')} with stops?`,
    message: `The new dates leave out:\n${days.map(describe).join('\n')}`,
    confirmLabel: days.length === 1 ? 'Delete the day' : 'Delete the days',
    destructive: true,
  });

export function EditRallyScreen({ rally, navigation }) {
  async function save(fields) {
    try {
      return await changeRally(rally.id, fields);
    } catch (error) {
      if (error.code !== 'days_have_stops') throw error;
      const sure = await confirmDropping(error.details.days);
      return sure && changeRally(rally.id, { ...fields, dropDays: true });
    }
  }

  const leave = () => {
    navigation.goBack();
    toast('The rally is saved.', { tone: 'success' });
  };

  return (
    <RallyForm title="Rally details" submitLabel="Save" rally={rally} save={save} onSaved={leave}>
      <Notice icon="calendar-days">
        Moving both dates equally moves every day along. Any other change keeps each day on its
        date.
        {rally.publishedVersion > 0 && ' Participants see new dates once you publish again.'}
      </Notice>
    </RallyForm>
  );
}
