// The gaps in the sip package that no whole call shows.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import sip from 'sip';
import {
  makeResponse,
  parseMessage,
  serializeMessage,
} from '../../server/sip/messages.js';
import {Transactions} from '../../server/sip/transactions.js';
import {requestText} from './signalling.js';

const sentBy = {host: '127.0.0.1', port: 5060};
const peer = {address: '127.0.0.1', port: 5062};
const uri = 'sip:unit@example.com';
const parse = (text) => parseMessage(Buffer.from(text, 'latin1'), peer);
const textOf = (fields) => requestText({address: sentBy}, {uri, ...fields});

/** A transaction layer on a clock that the test moves, with a list in place of its socket. */
function startLayer(t) {
  t.mock.timers.enable({apis: ['setTimeout']});
  const sent = [];
  let clock = 0;
  const send = (bytes) => sent.push({...parseMessage(bytes, peer), at: clock});
  const layer = new Transactions({send}, sentBy);
  t.after(() => layer.close());

  const replies = [];
  return {
    layer,
    sent,
    replies,
    async request(method, extraHeaders) {
      const {headers} = parse(textOf({method, ...extraHeaders}));
      const request = {method, uri, headers: {...headers, via: layer.newVia()}};
      const startDeadline = layer.send(request, peer, ({status}) =>
        replies.push(status),
      );
      await nextTurn();
      return startDeadline;
    },
    reply: (status) =>
      layer.deliver(parse(serializeMessage(makeResponse(sent[0], status)))),
    wait(ms) {
      for (const end = clock + ms; clock < end;) {
        clock += 500;
        t.mock.timers.tick(500);
      }
    },
  };
}

const longestGap = (sent) =>
  Math.max(...sent.slice(1).map(({at}, index) => at - sent[index].at));

test('branches survive the package, and do not clash', async (t) => {
  const {sent, request} = startLayer(t);
  for (let count = 0; count < 3000; count++) await request('OPTIONS');
  const branches = sent.map(({headers}) => headers.via[0].params.branch);
  assert.equal(new Set(branches).size, 3000);
  assert.match(branches[0], /^z9hG4bK.{32,}/);
});

test('the ACK for a failure carries the INVITE’s Route', async (t) => {
  const {sent, request, reply} = startLayer(t);
  await request('INVITE', {Route: '<sip:edge.example.com;lr>'});
  reply(486);
  assert.equal(sent[1].method, 'ACK');
  assert.equal(sent[1].headers.route, '<sip:edge.example.com;lr>');
});

for (const provisional of [false, true]) {
  test(`a BYE ${provisional ? 'with only a 100' : 'with no reply'} is repeated every 4 s, and times out once`, async (t) => {
    const {layer, sent, replies, request, reply, wait} = startLayer(t);
    await request('BYE');
    if (provisional) reply(100);
    wait(40_000);

    assert.equal(longestGap(sent), 4000);
    assert.ok(sent.at(-1).at >= 28_000);
    assert.deepEqual(
      replies.filter((status) => status > 100),
      [408],
    );
    assert.deepEqual([layer.held, layer.unanswered], [0, 0]);
  });
}

test('a cancelled INVITE that only ever rang is given up on', async (t) => {
  const {layer, replies, request, reply, wait} = startLayer(t);
  const startDeadline = await request('INVITE');
  reply(180);
  startDeadline();
  wait(32_000);
  assert.deepEqual([replies, layer.held], [[180, 408], 0]);
});

test('a refusal is repeated at least every 4 s until its ACK', (t) => {
  const {layer, sent, wait} = startLayer(t);
  const invite = parse(textOf({}));
  layer.serve(invite)(makeResponse(invite, 486));
  wait(20_000);
  assert.ok(longestGap(sent) <= 4000 && sent.at(-1).at === 20_000);

  layer.deliver({...invite, method: 'ACK'});
  wait(20_000);
  assert.deepEqual([sent.at(-1).at, layer.held], [20_000, 0]);
});

test('the package is never given a run of white space', (t) => {
  const {mock} = t.mock.method(sip, 'parse');
  const padding = ' \t\r\n '.repeat(500);
  const message = parse(padding + textOf({Subject: `a${padding}b`}));

  assert.equal(message.headers.subject, 'a b');
  assert.doesNotMatch(mock.calls[0].arguments[0], /^\s|[ \t]{2}/);
});

test('a line break in a value starts no new header', () => {
  const headers = {subject: 'hello\r\nRoute: <sip:example.com>\nVia: x'};
  const text = serializeMessage({
    method: 'INFO',
    uri: `${uri}\r\nTo: x`,
    headers,
  });
  assert.equal(text.toString().split(/[\r\n]+/).length, 4);
});

test('a reply echoes compact, repeated and IPv6 Via headers whole, with rport filled in', () => {
  const top = 'SIP/2.0/UDP edge.example.com;rport;branch=z9hG4bK/1=';
  const next = 'SIP/2.0/UDP [2001:db8::1]:5060;received=2001:db8::2';
  const invite = parse(textOf({Via: top, v: next}));

  assert.equal(invite.headers.via[0].params.branch, 'z9hG4bK/1=');
  assert.equal(
    makeResponse(invite, 180).headers.via,
    `${top.replace('rport', 'received=127.0.0.1;rport=5062')}, ${next}`,
  );
});
