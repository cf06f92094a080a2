const aMember = (userId, displayName) => ({
  id: `membership-${userId}`,
  userId,
  displayName,
  photoUrl: null,
  role: 'participant',
  status: 'approved',
});

export const MEMBERS = [
  aMember('ana', 'Ana Torres'),
  aMember('ben', 'Ben Ortiz'),
  aMember('cleo', 'Cleo Martin'),
  aMember('dan', 'Dan Weber'),
];

/** A group of Ana, Ben and Cleo, as the server lists it. */
export const aConversation = (fields) => ({
  id: 'group1',
  rallyId: 'rally1',
  kind: 'group',
  title: 'Breakfast club',
  createdAt: '2027-06-01T08:00:00.000Z',
  memberIds: ['ana', 'ben', 'cleo'],
  partner: null,
  lastMessage: null,
  readSeq: 0,
  unreadCount: 0,
  ...fields,
});

/** From Ben, in that group. */
export const aMessage = (seq, fields) => ({
  id: `message${seq}`,
  rallyId: 'rally1',
  conversationId: 'group1',
  seq,
  clientId: `client${seq}`,
  senderId: 'ben',
  senderName: 'Ben Ortiz',
  senderPhotoUrl: null,
  text: `Message ${seq}`,
  photoUrl: null,
  mentions: [],
  sentAt: '2027-06-10T08:00:00.000Z',
  ...fields,
});

export const anAnnouncement = (seq, title) => ({
  id: `announcement${seq}`,
  rallyId: 'rally1',
  seq,
  authorName: 'Olga',
  title,
  body: 'We take the tunnel.',
  createdAt: '2027-06-10T08:00:00.000Z',
});
