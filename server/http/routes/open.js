import {
  forgotPasswordSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '../../../rules/schemas.js';
import {replies} from '../replies.js';
import {addressOf, idempotencyKeyOf} from '../requests.js';

/** The routes that need no token. */
function openRoutes(route, {services, settings, checkHealth}) {
  const {accounts, passwordResets, localStore} = services;

  route(
    'GET /health',
    {
      summary: 'Check that HTTP, SIP and the database are ready',
      reply: replies.health,
    },
    async () => {
      await checkHealth();
      return {status: 'ok'};
    },
  );

  route(
    'GET /config',
    {summary: 'Read how this server is set up', reply: replies.config},
    () => ({
      practice: !settings.trunk,
      localBilling: Boolean(localStore),
      passwordReset: passwordResets.available,
      sentryDsn: settings.sentryDsn,
    }),
  );

  route(
    'POST /auth/signup',
    {
      summary: 'Create an account',
      body: signUpSchema,
      reply: replies.session,
      status: 201,
    },
    (request) =>
      accounts.signUp(
        request.body,
        addressOf(request),
        idempotencyKeyOf(request),
      ),
  );

  route(
    'POST /auth/signin',
    {summary: 'Sign in', body: signInSchema, reply: replies.session},
    (request) => accounts.signIn(request.body, addressOf(request)),
  );

  route(
    'POST /auth/forgot',
    {summary: 'Mail a password reset link', body: forgotPasswordSchema},
    (request) => passwordResets.request(request.body, addressOf(request)),
  );

  route(
    'POST /auth/reset',
    {
      summary: 'Set a password from a reset link',
      body: resetPasswordSchema,
      reply: replies.session,
    },
    ({body}) => passwordResets.complete(body),
  );
}

export {openRoutes};
