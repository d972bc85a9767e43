import {setUpCallbox} from './callbox.js';
import {find} from './dom.js';
import {setUpPhones} from './phones.js';

const RETRY_MS = 1000;

let line;
let waiting = [];

const send = (action, ...values) => {
  const command = JSON.stringify({action, values});
  if (line.readyState === WebSocket.OPEN) line.send(command);
  else if (line.readyState === WebSocket.CONNECTING) waiting.push(command);
};

const callbox = setUpCallbox(send);
const phones = setUpPhones(send);

const show = ({refused, ...state}) => {
  if (refused === 'dial') callbox.refuseNumber();
  if (refused) return;
  callbox.show(state);
  phones.show(state);
};

const connect = () => {
  line = new WebSocket(
    `${location.origin.replace('http', 'ws')}/practice/line`,
  );
  line.onopen = () => {
    find('#offline').hidden = true;
    for (const command of waiting.splice(0)) line.send(command);
  };
  line.onmessage = ({data}) => show(JSON.parse(data));
  line.onclose = () => {
    find('#offline').hidden = false;
    waiting = [];
    setTimeout(connect, RETRY_MS);
  };
};

connect();
