import { messageContent } from '#domain/chat/schemas.js';
import { id } from '#domain/fields.js';
import { sendMessage } from '../../services/chat/sendMessage.js';

export default {
  type: 'message',
  schema: messageContent.safeExtend({ conversationId: id, clientId: id.optional() }),
  async handle(ctx, userId, frame, reply) {
    const { message, isResend } = await sendMessage(ctx, userId, frame);
    if (isResend) reply({ type: 'message', ...message });
  },
};
