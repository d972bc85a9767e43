import {EventEmitter} from 'node:events';

/** Carries each account's live events to its open sockets. */
function createBus() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (userId, message) => emitter.emit(userId, message),
    /** @returns {() => void} ends the subscription */
    subscribe(userId, listener) {
      emitter.on(userId, listener);
      return () => emitter.off(userId, listener);
    },
  };
}

export {createBus};
