import {once} from 'node:events';
import WebSocket from 'ws';
import {until} from './server.js';

/** Opens the event socket. `messages` fills as they come, and `closed` resolves to the close code. */
async function followEvents(server, token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/events`);
  const messages = [];
  const closed = once(socket, 'close').then(([code]) => code);
  socket.on('message', (text) => messages.push(JSON.parse(text)));
  await once(socket, 'open');
  socket.send(JSON.stringify({token}));
  await until(
    () => messages.length > 0 || socket.readyState === WebSocket.CLOSED,
  );
  const ofType = (type) =>
    messages
      .filter((message) => message.type === type)
      .map((message) => message[type] ?? message);
  return {messages, ofType, closed, close: () => socket.close()};
}

export {followEvents};
