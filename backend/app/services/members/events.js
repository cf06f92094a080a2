/** Tells the person concerned, on all their devices and whatever their status now is. */
export function tellPerson(emit, { id, rallyId, userId, role, status }) {
  emit({ userIds: [userId] }, { type: 'membership', rallyId, membership: { id, role, status } });
}

/** Tells those who hold `right` to fetch the list again. */
export function tellListChanged(emit, rallyId, right) {
  emit({ rallyId, right }, { type: 'members', rallyId });
}
