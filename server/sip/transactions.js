import {randomUUID} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';
import sip from 'sip';
import {serializeMessage} from './messages.js';
import {LONGEST_GAP_MS, retransmit, TIMEOUT_MS} from './retransmission.js';

const NO_REPLY = Object.freeze({status: 408, isTimeout: true, headers: {}});
const doNothing = () => {};

/**
 * The sip package's transaction layer (RFC 3261, 17), with its gaps filled: it
 * lets the time between repeats grow past 4 s, and once a provisional reply has
 * come it neither repeats a request nor gives up on it.
 */
class Transactions {
  #layer = sip.makeTransactionLayer({});
  #transport;
  #sentBy;
  #isClosed = false;
  /** Those still held, which for 32 s includes finished ones that absorb repeats. */
  held = 0;
  /** Requests of ours that have had no final reply. */
  unanswered = 0;

  constructor(transport, sentBy) {
    this.#transport = transport;
    this.#sentBy = sentBy;
  }

  newVia() {
    // Frozen, or the package overwrites the branch with one of 20 bits.
    const params = Object.freeze({
      branch: `z9hG4bK${randomUUID()}`,
      rport: null,
    });
    return [{protocol: 'UDP', ...this.#sentBy, params}];
  }

  /**
   * Sends a request, and reports each reply; no reply at all is a 408 with `isTimeout`.
   * Returns a function that gives an INVITE 32 s more to end.
   */
  send(request, peer, onResponse) {
    if (this.#isClosed) return doNothing;
    const isInvite = request.method === 'INVITE';
    let isAnswered = false;
    let stopWaiting = doNothing;

    const transmit = (message) => {
      // The package's ACK for a failure lacks the Route (17.1.1.3).
      message.headers.route = request.headers.route;
      this.#transport.send(serializeMessage(message), peer);
    };
    const settle = () => {
      if (!isAnswered) this.unanswered -= 1;
      isAnswered = true;
      stopWaiting();
    };
    const report = (response) => {
      if (response.status >= 200) settle();
      onResponse(response.peer ? response : NO_REPLY);
      // Let go of the call while the transaction lingers.
      if (response.status >= 300) onResponse = doNothing;
    };
    const giveUp = () => {
      transaction.shutdown();
      report(NO_REPLY);
    };

    this.unanswered += 1;
    const transaction = this.#layer.createClientTransaction(
      this.#hold(transmit, settle),
      request,
      report,
    );
    if (!isInvite) {
      stopWaiting = retransmit(() => transmit(request), giveUp, LONGEST_GAP_MS);
    }
    return () => {
      const timer = setTimeout(giveUp, TIMEOUT_MS);
      stopWaiting = () => clearTimeout(timer);
    };
  }

  /** Starts a transaction for a new request. Returns the function that sends its replies. */
  serve(request) {
    const {peer} = request;
    const isInvite = request.method === 'INVITE';
    const transmit = ({bytes}) => this.#transport.send(bytes, peer);
    const transaction = this.#layer.createServerTransaction(
      request,
      this.#hold(transmit, () => transaction.stopRepeating?.()),
    );
    return (response) => {
      // Only the bytes are kept for repeats.
      const reply = {
        status: response.status,
        bytes: serializeMessage(response),
      };
      transaction.send(reply);
      if (isInvite && reply.status >= 300 && !this.#isClosed) {
        const resend = () => transmit(reply);
        transaction.stopRepeating = retransmit(
          resend,
          doNothing,
          LONGEST_GAP_MS,
        );
      }
    };
  }

  /** Hands a message to the transaction that it belongs to. Returns whether there was one. */
  deliver(message) {
    const transaction = message.method
      ? this.#layer.getServer(message)
      : this.#layer.getClient(message);
    if (message.method === 'ACK') transaction?.stopRepeating?.();
    transaction?.message(message, message.peer);
    return Boolean(transaction);
  }

  /** Whether the INVITE that a CANCEL names is still held. */
  hasInvite({headers}) {
    const cseq = {method: 'INVITE'};
    return Boolean(this.#layer.getServer({headers: {...headers, cseq}}));
  }

  async close() {
    this.#isClosed = true;
    // The package starts a request on the next tick, even one that was shut down.
    await nextTurn();
    this.#layer.destroy();
  }

  #hold(send, onRelease) {
    this.held += 1;
    const release = () => {
      this.held -= 1;
      onRelease();
    };
    return {protocol: 'UDP', send, release};
  }
}

export {Transactions};
