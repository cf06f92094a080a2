import { Refusal } from '@rally-roadbook/domain/refusal.js';
import { useState } from 'react';
import { confirm } from '../../stores/dialogStore.js';
import { useRalliesStore } from '../../stores/ralliesStore.js';
import { deleteAccount, signOut } from '../../stores/sessionStore.js';
import { toast } from '../../stores/toastStore.js';
import { ActionRow } from '../ui/ActionRow.js';
import { ListRow } from '../ui/ListRow.js';
import { Notice } from '../ui/Notice.js';
import { RowGroup } from '../ui/RowGroup.js';
import { PasswordSheet } from './PasswordSheet.js';

async function askToSignOut() {
  const sure = await confirm({
    title: 'Sign out?',
    message:
      'The roadbooks kept on this device and any unsent messages are removed, and location sharing stops. You need a connection to sign in again.',
    confirmLabel: 'Sign out',
  });
  if (sure) await signOut();
}

async function askToDelete() {
  const sure = await confirm({
    title: 'Delete your account?',
    message:
      'Your profile, memberships, shared positions and transfer trips are deleted. Your messages and posts remain, shown as “Deleted user”. This cannot be undone.',
    confirmLabel: 'Delete account',
    destructive: true,
  });
  if (!sure) return;
  await deleteAccount();
  toast('Your account was deleted.');
}

export function AccountActions() {
  const [changingPassword, setChangingPassword] = useState(false);
  const [triedToDelete, setTriedToDelete] = useState(false);
  const { rallies = [] } = useRalliesStore();
  const owned = rallies.filter(({ membership }) => membership.role === 'owner');
  return (
    <>
      <RowGroup>
        <ListRow icon="key" title="Change password" onPress={() => setChangingPassword(true)} />
        <ActionRow icon="right-from-bracket" title="Sign out" onPress={askToSignOut} />
        <ActionRow
          danger
          icon="user-xmark"
          title="Delete account"
          onPress={owned.length > 0 ? () => setTriedToDelete(true) : askToDelete}
        />
      </RowGroup>
      {triedToDelete && owned.length > 0 && (
        <Notice tone="danger">{new Refusal('owns_rallies', { rallies: owned }).message}</Notice>
      )}
      {changingPassword && <PasswordSheet onClose={() => setChangingPassword(false)} />}
    </>
  );
}
