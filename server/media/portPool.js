const FEWEST_SPARE = 64;
const MOST_SPARE = 256;
const REFILL = 32;

/**
 * Ports that the audio thread has bound ahead of need, so that a call gets its
 * six without waiting for that thread.
 */
class PortPool {
  #tell;
  #spare = [];
  #waiting = [];
  #isRefilling = false;

  /** @param {(...command: unknown[]) => void} tell sends to the audio thread */
  constructor(tell) {
    this.#tell = tell;
  }

  /** @returns {number | Promise<number>} */
  take() {
    const port =
      this.#spare.shift() ??
      new Promise((resolve, reject) => this.#waiting.push({resolve, reject}));
    this.#refill();
    return port;
  }

  /** Takes back a port that never carried audio, as most ringing phones' don't. */
  giveBack(port) {
    if (this.#waiting.length > 0) this.#waiting.shift().resolve(port);
    else if (this.#spare.length < MOST_SPARE) this.#spare.push(port);
    else this.#tell('close', port);
  }

  /** The audio thread's reply to a refill. */
  add({ports, problem = 'Every audio port is in use'}) {
    this.#isRefilling = false;
    for (const port of ports) this.giveBack(port);
    if (ports.length > 0) this.#refill();
    else this.refuseWaiting(problem);
  }

  refuseWaiting(problem) {
    for (const {reject} of this.#waiting.splice(0)) reject(new Error(problem));
  }

  #refill() {
    if (this.#isRefilling || this.#spare.length >= FEWEST_SPARE) return;
    this.#isRefilling = true;
    this.#tell('bind', REFILL);
  }
}

export {PortPool};
