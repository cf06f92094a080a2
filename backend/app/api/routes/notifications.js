import { topicsShape } from '../../schemas/chat.js';
import { changeTopics, readTopics } from '../../services/push/topics.js';

export default async function notificationRoutes(app) {
  const { ctx } = app;
  const response = { 200: topicsShape };

  app.get(
    '/me/notifications',
    { schema: { summary: 'Read which pushes you get', response } },
    ({ userId }) => readTopics(ctx.db, userId),
  );

  app.patch(
    '/me/notifications',
    { schema: { summary: 'Switch pushes on or off', body: topicsShape.partial(), response } },
    ({ userId, body }) => changeTopics(ctx, userId, body),
  );
}
