import {serverAddress} from '../native/serverAddress';
import {probeServer} from './config';
import {expireToken} from './session';

const tokenEnded = 4401;
// Time for another tab that changed the password to share the new token.
const newTokenWaitMs = 1500;
const firstRetryMs = 500;
const longestRetryMs = 15_000;

const listeners = new Set();

/** Hears each message of the event socket, and returns a function that stops. */
const onServerEvent = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

// The jitter keeps a restarted server from meeting every client at once.
const retryDelay = (failures) =>
  Math.min(firstRetryMs * 2 ** failures, longestRetryMs) *
  (0.5 + Math.random() / 2);

/** Keeps the event socket open until the returned function is called. */
const connectEvents = (token) => {
  let socket;
  let retryTimer;
  let failures = 0;

  const open = () => {
    socket = new WebSocket(`${serverAddress.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({token}));
    socket.onmessage = ({data}) => {
      failures = 0;
      const event = JSON.parse(data);
      listeners.forEach((listener) => listener(event));
    };
    socket.onclose = ({code}) => {
      if (code === tokenEnded) {
        retryTimer = setTimeout(() => {
          open();
          expireToken(token);
        }, newTokenWaitMs);
      } else {
        retryTimer = setTimeout(open, retryDelay(failures++));
        probeServer();
      }
    };
  };

  open();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
};

export {connectEvents, onServerEvent};
