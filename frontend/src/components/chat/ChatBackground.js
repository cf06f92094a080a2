import { can } from '@rally-roadbook/domain/permissions.js';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { pushService } from '../../services/pushService.js';
import { clearNotifications, onNotificationTap } from '../../services/systemNotifications';
import { resumeOutbox } from '../../stores/outboxStore.js';
import { dismissBanner } from '../../stores/pushStore.js';
import { useRalliesStore } from '../../stores/ralliesStore.js';
import { PushBanner } from './PushBanner.js';

/** What goes on whichever screen is open: unsent messages go out, and pushes come in. */
export function ChatBackground() {
  const navigation = useNavigation();
  const rallies = useRalliesStore((state) => state.rallies);
  const isMember = !!rallies?.some(({ membership }) => can(membership, 'talk'));

  useEffect(() => {
    for (const { id, membership } of rallies ?? []) if (can(membership, 'talk')) resumeOutbox(id);
  }, [rallies]);

  const open = useCallback(
    ({ id, rallyId, conversationId }) => {
      dismissBanner(id);
      clearNotifications((subject) => subject.id === id);
      if (conversationId) navigation.navigate('Conversation', { rallyId, conversationId });
      else navigation.navigate('Announcements', { rallyId });
    },
    [navigation],
  );

  // The system's question makes sense only once there is somebody to hear from.
  useEffect(() => {
    if (!isMember) return undefined;
    pushService.register();
    return onNotificationTap(open);
  }, [isMember, open]);

  return <PushBanner onOpen={open} />;
}
