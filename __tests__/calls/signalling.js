// SIP that the practice network never sends by itself.
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {openTransport} from '../../server/sip/transport.js';
import {eventually} from '../support/phoneNetwork.js';

const OTHER_HOST = '127.0.0.2';

/** A `skip` value for tests that need a second host; macOS has only one loopback address. */
const skipWithoutOtherHost = await openTransport({host: OTHER_HOST, port: 0})
  .then((transport) => transport.close())
  .catch(() => `${OTHER_HOST} cannot be bound here`);

/** The text of a request from `wire`. A header set to null is left out. */
function requestText(wire, {method = 'INVITE', uri, body = '', ...overrides}) {
  const origin = `${wire.address.host}:${wire.address.port}`;
  const headers = {
    Via: `SIP/2.0/UDP ${origin};branch=z9hG4bK${randomUUID()}`,
    From: `<sip:+14162340000@carrier.example.com>;tag=callbox`,
    To: `<${uri}>`,
    'Call-ID': randomUUID(),
    CSeq: `1 ${method}`,
    Contact: `<sip:${origin}>`,
    'Content-Type': body ? 'application/sdp' : null,
    'Content-Length': body.length,
    ...overrides,
  };
  const lines = Object.entries(headers)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}\r\n`);
  return `${method} ${uri} SIP/2.0\r\n${lines.join('')}\r\n${body}`;
}

/** Sends a request to the unit as written, with no transaction. Returns its Call-ID. */
function sendRaw(scene, fields, wire = scene.wire) {
  const callId = randomUUID();
  const uri = `sip:${scene.unit.phoneNumber}@buzzer.example.com`;
  const text = requestText(wire, {uri, 'Call-ID': callId, ...fields});
  wire.send(Buffer.from(text, 'latin1'), scene.carrier.server);
  return callId;
}

/** The fields that put a raw request in the same call as `reply`. */
const inDialogOf = ({headers}) => ({
  From: headers.from,
  To: headers.to,
  'Call-ID': headers['call-id'],
});

const repliesTo = (wire, callId) =>
  wire.messages.filter(({headers}) => headers?.['call-id'] === callId);

/** Sends a request as written, and resolves with its final reply. */
function askRaw(scene, fields, wire = scene.wire) {
  const callId = sendRaw(scene, fields, wire);
  return eventually(() => {
    const reply = repliesTo(wire, callId).find(({status}) => status >= 200);
    assert.ok(reply, 'no final reply');
    return reply;
  });
}

/** The server reads its socket in order, so once this resolves it has seen all that went before. */
const ping = (scene) => askRaw(scene, {method: 'OPTIONS'});

const dialogOf = ({call}) => call.dialog ?? call;

/** Sends a request inside a line's call, and resolves with the final reply. An INVITE's 200 is acknowledged. */
function sendInCall({carrier}, line, method, {ackContent, ...extras} = {}) {
  const dialog = dialogOf(line);
  const {request, peer} = dialog.makeRequest(method, extras);
  return new Promise((resolve) => {
    carrier.agent.transactions.send(request, peer, (response) => {
      if (response.status < 200) return;
      if (method === 'INVITE' && response.status === 200) {
        const {seq} = request.headers.cseq;
        const ack = dialog.makeRequest('ACK', {seq, content: ackContent});
        carrier.agent.sendOnce(ack.request, peer);
      }
      resolve(response);
    });
  });
}

const pressByInfo = (scene, line, signal) =>
  sendInCall(scene, line, 'INFO', {
    headers: {'content-type': 'application/dtmf-relay'},
    content: `Signal=${signal}\r\nDuration=60\r\n`,
  });

export {
  askRaw,
  inDialogOf,
  OTHER_HOST,
  ping,
  pressByInfo,
  repliesTo,
  requestText,
  sendInCall,
  sendRaw,
  skipWithoutOtherHost,
};
