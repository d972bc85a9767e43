// Lets the stand-in carrier, which knows only UDP, talk SIP over TCP or TLS.
import {EventEmitter, once} from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import {HOST} from '../support/peers/launch.js';

const HEAD = /^[^]*?\r\ncontent-length: *(\d+)[^]*?\r\n\r\n/i;

function readMessages(socket, onMessage) {
  let unread = '';
  socket.setEncoding('latin1').on('error', () => {});
  socket.on('data', (text) => {
    unread += text;
    for (let head; (head = HEAD.exec(unread));) {
      const end = head[0].length + Number(head[1]);
      if (unread.length < end) return;
      onMessage(Buffer.from(unread.slice(0, end), 'latin1'));
      unread = unread.slice(end);
    }
  });
}

/**
 * Listens, and sends everything to `remotePort`.
 * @param {'tcp' | 'tls'} protocol
 * @param {{cert: Buffer, key: Buffer}} identity its own, and the only one that it trusts
 */
async function openStreamTransport(protocol, remotePort, identity) {
  const library = {tcp: net, tls}[protocol];
  const events = new EventEmitter();
  const sockets = [];
  let outgoing;

  function follow(socket) {
    sockets.push(socket);
    readMessages(socket, (bytes) =>
      events.emit('datagram', bytes, {address: HOST, port: remotePort}),
    );
    return socket;
  }

  const listener = library.createServer(identity, follow).listen(0, HOST);
  await once(listener, 'listening');

  return {
    events,
    address: {host: HOST, port: listener.address().port},
    send(bytes) {
      const text = bytes
        .toString('latin1')
        .replace(
          /^(\w+ sip:.*\r\n(?:.+\r\n)*?via: SIP\/2.0\/)UDP/i,
          `$1${protocol.toUpperCase()}`,
        )
        .replace(/^(contact: <[^>]*)/im, `$1;transport=${protocol}`);
      outgoing ??= follow(
        library.connect({host: HOST, port: remotePort, ca: identity.cert}),
      );
      outgoing.write(text, 'latin1');
    },
    close() {
      sockets.forEach((socket) => socket.destroy());
      listener.close();
    },
  };
}

export {openStreamTransport};
