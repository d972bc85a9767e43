import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Stands between a server and its database, as a network that a test can break. */
async function openGate(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port};
  const links = new Set();
  let isSilent = false;
  let trap;

  function join(server) {
    const link = {server, database: connect(target), isSilent};
    const end = () => {
      links.delete(link);
      server.destroy();
      link.database.destroy();
    };
    links.add(link);
    let recent = '';
    server.on('data', (bytes) => {
      recent = (recent + bytes).slice(-2000);
      if (!link.isSilent) link.database.write(bytes);
    });
    link.database.on('data', (bytes) => {
      if (trap?.pattern.test(recent)) {
        trap.act(end);
        trap = undefined;
      } else if (!link.isSilent) {
        server.write(bytes);
      }
    });
    [server, link.database].forEach((socket) =>
      socket.setNoDelay().on('error', end).on('close', end),
    );
  }

  const listener = createServer(join).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => listener.close().unref());
  url.port = listener.address().port;

  return {
    url: url.href,
    /** Swallows everything, and the connections of that time stay silent for good. */
    goSilent() {
      isSilent = true;
      links.forEach((link) => (link.isSilent = true));
    },
    comeBack: () => (isSilent = false),
    /** Once, cuts a connection in place of passing on the reply to SQL that matches. */
    loseReplyTo: (pattern) => (trap = {pattern, act: (end) => end()}),
    /** Once, calls `act` in place of passing on the reply to SQL that matches. */
    onReplyTo: (pattern, act) => (trap = {pattern, act}),
  };
}

export {openGate};
