import { confirm } from '../../stores/dialogStore.js';
import { leaveGroup } from '../../stores/conversationsStore.js';
import { toastError } from '../../stores/toastStore.js';
import { Avatar } from '../ui/Avatar.js';
import { Button } from '../ui/Button.js';
import { ListRow } from '../ui/ListRow.js';
import { RowGroup } from '../ui/RowGroup.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

/** Who is in a private group, and the way out of it. */
export function GroupSheet({ group, members, onClose, onLeft }) {
  async function leave() {
    const sure = await confirm({
      title: `Leave ${group.title}?`,
      message: 'You will no longer see its messages, and you cannot be added again.',
      confirmLabel: 'Leave',
      destructive: true,
    });
    if (sure) await leaveGroup(group).then(onLeft, toastError);
  }

  return (
    <Sheet
      title={group.title}
      onClose={onClose}
      footer={
        <Button kind="secondary" icon="right-from-bracket" label="Leave group" onPress={leave} />
      }
    >
      <Text color="textSoft">Only these people can read this group.</Text>
      <RowGroup>
        {members.map(({ userId, displayName, photoUrl }) => (
          <ListRow
            key={userId}
            leading={<Avatar name={displayName} photoUrl={photoUrl} />}
            title={displayName}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
