import { dropReceivedPushes, waitingPushes } from '../../services/push/waitingPushes.js';

/**
 * A socket can be dead long before it closes, so sending a push proves nothing. Each push is
 * followed by a WebSocket ping that carries its id. Every client answers that by itself, once it
 * has read what came before, and only then is the push no longer kept.
 */
export function createPushDelivery(ctx) {
  const receipts = [];

  // An announcement brings a receipt from every member at once. They share a transaction.
  const saveReceipts = () =>
    dropReceivedPushes(ctx, receipts.splice(0)).catch((err) =>
      ctx.log.warn({ err }, 'Could not note received pushes'),
    );

  /** Gives `connection` its `sendPush(frame)`, and sends what waits for its person. */
  return function deliverPushes(connection) {
    const { socket, userId } = connection;
    const unanswered = [];

    connection.sendPush = (frame) => {
      if (unanswered.includes(frame.id)) return;
      unanswered.push(frame.id);
      connection.send(JSON.stringify(frame));
      socket.ping(frame.id);
    };

    socket.on('pong', (data) => {
      // A client may answer only the last of several pings.
      for (const id of unanswered.splice(0, unanswered.indexOf(String(data)) + 1)) {
        if (receipts.push({ userId, id }) === 1) setImmediate(saveReceipts);
      }
    });

    waitingPushes(ctx, userId).then(
      (frames) => frames.forEach(connection.sendPush),
      (err) => ctx.log.warn({ err }, 'Could not read waiting pushes'),
    );
  };
}
