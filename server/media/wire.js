import {Latch} from './latch.js';

const ANY_ADDRESS = '0.0.0.0';

/**
 * A leg's socket, aimed by its latch. Once the latch can no longer move, the
 * socket is connected: the kernel then drops strangers' packets itself, and
 * need not look up a route for each of ours.
 */
class Wire {
  #socket;
  #isAllowed;
  #latch = null;
  /** @type {'loose' | 'connecting' | 'connected' | 'never'} */
  #state;

  constructor(socket, isAllowed) {
    this.#socket = socket;
    this.#isAllowed = isAllowed;
    // Connecting would narrow such a socket to one of the machine's addresses,
    // which may not be the one that the carrier sends to.
    this.#state = socket.address().address === ANY_ADDRESS ? 'never' : 'loose';
  }

  /** @param {{address: string, port: number}} described from the other side's SDP */
  aimAt(described) {
    if (this.#latch?.describes(described)) return;
    this.#latch = new Latch(described, this.#isAllowed);
    if (this.#state !== 'connected') return;
    this.#socket.disconnect();
    this.#state = 'loose';
  }

  admits(packet, from) {
    if (!this.#latch?.admits(packet, from)) return false;
    if (this.#state === 'loose' && this.#latch.isFinal) this.#connect();
    return true;
  }

  send(bytes) {
    if (this.#state === 'connected') {
      this.#socket.send(bytes);
    } else if (this.#state !== 'connecting') {
      const {address, port} = this.#latch.peer;
      this.#socket.send(bytes, port, address);
    }
  }

  // With no resolver to wait for, this is over before the next packet or command.
  #connect() {
    const {address, port} = this.#latch.peer;
    this.#state = 'connecting';
    this.#socket.connect(port, address, (error) => {
      this.#state = error ? 'never' : 'connected';
    });
  }
}

export {Wire};
