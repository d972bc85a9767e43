import {createSocket} from 'node:dgram';
import {EventEmitter, once} from 'node:events';

// Room for a burst of calls while the database holds the thread.
const RECEIVE_BUFFER_BYTES = 2 * 1024 * 1024;

// Peers are always IPv4 addresses, so a send need not wait for a look-up.
const skipLookup = (address, family, done) => done(null, address, 4);

/** A UDP socket. Its `events` emit 'datagram' (bytes, peer). */
async function openTransport({host, port}) {
  const socket = createSocket({
    type: 'udp4',
    recvBufferSize: RECEIVE_BUFFER_BYTES,
    lookup: skipLookup,
  });
  const listening = once(socket, 'listening');
  socket.bind(port, host);
  await listening.catch((error) => {
    socket.close();
    throw error;
  });

  const events = new EventEmitter();
  let isOpen = true;
  socket.on('message', (bytes, peer) => events.emit('datagram', bytes, peer));
  // A failed send is one more lost packet, and SIP repeats those.
  socket.on('error', () => {});

  return {
    events,
    address: {host, port: socket.address().port},
    send(bytes, peer) {
      if (isOpen && peer.port > 0) socket.send(bytes, peer.port, peer.address);
    },
    close() {
      isOpen = false;
      return new Promise((resolve) => socket.close(resolve));
    },
  };
}

export {openTransport};
