import fastifyStatic from '@fastify/static';
import {Refusal} from '../services/Refusal.js';

// The build puts a hash of the content in the name of each file under assets/.
const cachePolicy = (path) =>
  /[\\/]assets[\\/]/.test(path)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';

/** Serves the built web app under /app/, and its page for each of the app's own addresses. */
async function serveWebApp(app, root) {
  await app.register(fastifyStatic, {
    root,
    prefix: '/app/',
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders: (reply, path) =>
      reply.header('cache-control', cachePolicy(path)),
  });

  for (const path of ['/', '/app']) {
    app.get(path, (request, reply) => reply.redirect('/app/'));
  }

  app.setNotFoundHandler((request, reply) => {
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) &&
      /^\/app\/(?!assets\/)/.test(request.url);
    if (!isScreen) {
      throw new Refusal('not_found');
    }
    return reply.sendFile('index.html');
  });
}

export {serveWebApp};
