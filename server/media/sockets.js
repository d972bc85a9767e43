import {randomInt} from 'node:crypto';
import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {setImmediate as nextTurn} from 'node:timers/promises';

// Addresses are checked before they get here, so each send can skip the
// resolver and its trip through the event loop.
const lookup = (address, family, done) => done(null, address, family);

const openSocket = async (host, port) => {
  const socket = createSocket({type: 'udp4', lookup});
  // Audio that cannot be delivered is lost, like any other UDP.
  socket.on('error', () => {});
  const listening = once(socket, 'listening');
  socket.bind({address: host, port, exclusive: true});
  try {
    await listening;
    return socket;
  } catch (error) {
    socket.close();
    throw error;
  }
};

/**
 * The sockets bound in a range of ports. It goes round the range, so a port
 * that was closed comes up last, long after its call's packets have stopped.
 */
class SocketRange {
  #host;
  #first;
  #size;
  #next;
  #sockets = new Map();
  #isClosed = false;

  constructor(host, {from, to}) {
    this.#host = host;
    // RFC 3550 §11: RTP takes the even ports.
    this.#first = from + (from % 2);
    this.#size = Math.max(0, Math.floor((to - this.#first) / 2) + 1);
    // Servers that share a machine and a range then seldom meet.
    this.#next = randomInt(this.#size || 1);
  }

  get(port) {
    return this.#sockets.get(port);
  }

  /** @returns {Promise<{ports: number[], problem?: string}>} up to `count` new ports */
  async bind(count) {
    const ports = [];
    for (let left = this.#size; left > 0 && ports.length < count; left--) {
      if (this.#isClosed) break;
      const port = this.#first + 2 * (this.#next++ % this.#size);
      if (this.#sockets.has(port)) continue;
      try {
        this.#sockets.set(port, await openSocket(this.#host, port));
        ports.push(port);
      } catch (error) {
        if (error.code !== 'EADDRINUSE') return {ports, problem: error.message};
        // Audio must go on while a long run of busy ports is tried.
        await nextTurn();
      }
    }
    // One may have been on its way when the rest were closed.
    if (this.#isClosed) this.closeAll();
    return {ports};
  }

  close(port) {
    this.#sockets.get(port).close();
    this.#sockets.delete(port);
  }

  closeAll() {
    this.#isClosed = true;
    for (const port of this.#sockets.keys()) this.close(port);
  }
}

export {SocketRange, openSocket};
