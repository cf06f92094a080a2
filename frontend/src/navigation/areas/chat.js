import { ChatBackground } from '../../components/chat/ChatBackground.js';
import { lazyComponent } from '../../components/lazyComponent.js';
import { useLiveList } from '../../hooks/useLiveList.js';
import { announcements } from '../../stores/announcementsStore.js';
import { conversations } from '../../stores/conversationsStore.js';

function useUnreadCount(rally) {
  // Fetched with the rally, so that they are on the device before the signal goes.
  useLiveList(announcements, rally.id);
  const { data = [] } = useLiveList(conversations, rally.id);
  return data.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export const chatArea = {
  tabs: [
    {
      name: 'Chat',
      path: 'chat',
      icon: 'comments',
      useBadge: useUnreadCount,
      component: lazyComponent(() => import('../../screens/ChatScreen.js'), 'ChatScreen'),
    },
  ],
  screens: [
    {
      name: 'Conversation',
      path: 'rallies/:rallyId/chat/:conversationId',
      title: 'Conversation',
      right: 'talk',
      component: lazyComponent(
        () => import('../../screens/ConversationScreen.js'),
        'ConversationScreen',
      ),
    },
    {
      name: 'NewConversation',
      path: 'rallies/:rallyId/new-conversation',
      title: 'New conversation',
      right: 'talk',
      component: lazyComponent(
        () => import('../../screens/NewConversationScreen.js'),
        'NewConversationScreen',
      ),
    },
    {
      name: 'Announcements',
      path: 'rallies/:rallyId/announcements',
      title: 'Announcements',
      right: 'talk',
      component: lazyComponent(
        () => import('../../screens/AnnouncementsScreen.js'),
        'AnnouncementsScreen',
      ),
    },
  ],
  moreRows: [
    {
      title: 'Announcements',
      subtitle: 'What the organizers told everybody',
      icon: 'bullhorn',
      screen: 'Announcements',
    },
  ],
  background: [ChatBackground],
  settingsSections: [
    lazyComponent(
      () => import('../../components/chat/NotificationSettings.js'),
      'NotificationSettings',
    ),
  ],
};
