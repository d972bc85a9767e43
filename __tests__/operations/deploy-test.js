import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {request} from 'node:https';
import {join} from 'node:path';
import {test} from 'node:test';
import WebSocket from 'ws';
import {defaultTimings} from '../../server/calls/timings.js';
import {signUp} from '../support/client.js';
import {
  freePort,
  HOST,
  launch,
  needPeer,
  newFolder,
} from '../support/peers/launch.js';
import {scratchFolder, startTestServer} from '../support/server.js';
import {deployFile, makeCertificate, skipOpenssl} from './deployFiles.js';
import {times} from './site.js';

const systemd = needPeer('systemd-analyze', 'systemd');
const nginx = needPeer('nginx', 'nginx-light');

test(
  'systemd accepts the unit, which waits out the longest call',
  {skip: systemd.skip},
  () => {
    const unit = deployFile('virtual-buzzer.service');
    const file = join(scratchFolder(), 'virtual-buzzer.service');
    writeFileSync(file, unit);
    const {status, stderr} = spawnSync(
      systemd.path,
      ['verify', '--man=no', file],
      {encoding: 'utf8'},
    );
    assert.doesNotMatch(stderr, /virtual-buzzer/);
    assert.equal(status, 0, stderr);
    const [, minutes] = unit.match(/^TimeoutStopSec=(\d+)min$/m);
    assert.ok(minutes * 60_000 > defaultTimings.longestCallMs);
  },
);

async function startProxy(t, server) {
  const {folder: certificates, cert} = makeCertificate();
  const port = freePort();
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  const folder = newFolder({
    'main.conf': `daemon off; master_process off; pid nginx.pid; error_log error.log; events {}
      http { access_log access.log; ${temporary.join(' ')} include site.conf; }`,
    'site.conf': deployFile('nginx.conf', {
      '127.0.0.1:8080': new URL(server.url).host,
      'listen 443': `listen ${HOST}:${port}`,
      'listen 80': `listen ${HOST}:${port + 1}`,
      '/etc/ssl/buzzer': certificates,
    }),
  });
  const proxy = launch(
    nginx.path,
    ['-p', folder, '-c', 'main.conf', '-e', 'stderr'],
    {folder},
  );
  t.after(proxy.stop);
  await proxy.untilListening(port + 1, 'tcp');

  async function post(path, body, headers) {
    const options = {
      method: 'POST',
      ca: cert,
      headers: {'content-type': 'application/json', ...headers},
    };
    const sent = request(`https://${HOST}:${port}${path}`, options).end(
      JSON.stringify(body),
    );
    const [reply] = await once(sent, 'response');
    return reply.resume().statusCode;
  }
  return {folder, port, cert, post};
}

test(
  'nginx ends TLS, carries the event socket, passes on the true address and logs no key',
  {skip: nginx.skip || skipOpenssl},
  async (t) => {
    const server = await startTestServer();
    t.after(server.stop);
    const {email, token} = await signUp(server);
    const {folder, port, cert, post} = await startProxy(t, server);

    const socket = new WebSocket(`wss://${HOST}:${port}/events`, {ca: cert});
    await once(socket, 'open');
    socket.send(JSON.stringify({token}));
    const [message] = await once(socket, 'message');
    assert.deepEqual(JSON.parse(message), {type: 'ready'});
    socket.close();

    const guesses = await times(11, (index) =>
      post(
        '/auth/signin',
        {email, password: 'a wrong password'},
        {'x-forwarded-for': `192.0.2.${index}`},
      ),
    );
    assert.deepEqual(guesses.sort(), [...Array(10).fill(422), 429]);

    const plain = await fetch(`http://${HOST}:${port + 1}/k/the-secret`, {
      redirect: 'manual',
    });
    assert.equal(
      plain.headers.get('location'),
      'https://buzzer.example.com/k/the-secret',
    );
    await server.stop();
    assert.equal(await post('/k/the-secret/arm', {}), 502);
    for (const name of readdirSync(folder).filter((file) =>
      file.endsWith('.log'),
    )) {
      assert.doesNotMatch(
        readFileSync(join(folder, name), 'utf8'),
        /the-secret/,
      );
    }
  },
);
