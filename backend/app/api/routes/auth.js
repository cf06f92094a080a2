import { registrationSchema, signInSchema } from '#domain/accounts.js';
import { sessionShape } from '../../schemas/accounts.js';
import { signOut } from '../../services/accounts/sessions.js';
import { register, signIn } from '../../services/accounts/signIn.js';

export default async function authRoutes(app) {
  const { ctx } = app;

  app.post(
    '/auth/register',
    {
      config: { open: true },
      schema: {
        summary: 'Create an account',
        body: registrationSchema,
        response: { 201: sessionShape },
      },
    },
    async ({ body, ip }, reply) => reply.code(201).send(await register(ctx, body, ip)),
  );

  app.post(
    '/auth/login',
    {
      config: { open: true },
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: sessionShape } },
    },
    ({ body, ip }) => signIn(ctx, body, ip),
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session and close its sockets' } },
    async ({ userId, sessionKey }, reply) => {
      await signOut(ctx, userId, sessionKey);
      return reply.code(204).send();
    },
  );
}
