/** Both lists as one, in order and each message once. The arriving copy is the newer one. */
export function mergeMessages(held, arriving) {
  const bySeq = new Map([...held, ...arriving].map((message) => [message.seq, message]));
  return [...bySeq.values()].sort((one, other) => one.seq - other.seq);
}

/** The messages up to the first one that is missing. */
export function beforeGap(messages) {
  const gap = messages.findIndex(({ seq }, index) => seq !== messages[0].seq + index);
  return gap === -1 ? messages : messages.slice(0, gap);
}

export const lastSeq = (messages) => messages.at(-1)?.seq ?? 0;
