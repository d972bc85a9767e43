import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

/** Takes Sentry's envelopes on loopback. `received` holds each request whole: address, referrer and body. */
async function startSentryReceiver() {
  const received = [];
  const server = createServer(async (request, response) => {
    const {url, headers} = request;
    received.push([url, headers.referer, await text(request)].join('\n'));
    response.writeHead(200, {'access-control-allow-origin': '*'}).end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    dsn: `http://public@127.0.0.1:${server.address().port}/1`,
    received,
    events: () =>
      received.map((request) => JSON.parse(request.split('\n').at(-1))),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export {startSentryReceiver};
