import {randomUUID} from 'node:crypto';
import {newTag} from './messages.js';

// Short, so that refreshing also keeps a NAT's mapping open.
const ASKED_SECONDS = 120;
const LONGEST_SECONDS = 86_400;

/** The lifetime that the registrar gave our Contact; it lists other servers' too (RFC 3261, 10.2.4). */
function grantedSeconds({headers}, contactUri) {
  const ours = headers.contact
    ?.split(',')
    .find((contact) => contact.includes(contactUri));
  return Number(/;expires=(\d+)/i.exec(ours)?.[1] ?? headers.expires);
}

/**
 * Registers with a trunk, and keeps doing so. Returns a function that stops it.
 * @param {{user, domain, peer: () => object, retryMs, onResponse}} options
 */
function keepRegistered(agent, {user, domain, peer, retryMs, onResponse}) {
  const name = encodeURIComponent(user).replace('%2B', '+');
  const addressOfRecord = `<sip:${name}@${domain}>`;
  const contactUri = `sip:${name}@${agent.sentBy.host}:${agent.sentBy.port}`;
  const identity = {
    from: `${addressOfRecord};tag=${newTag()}`,
    to: addressOfRecord,
    'call-id': randomUUID(),
    contact: `<${contactUri}>`,
  };
  let seconds = ASKED_SECONDS;
  let seq = 0;
  let timer;
  let isStopped = false;

  function waitAfter(response) {
    const minimum = Number(response.headers['min-expires']);
    const isTooBrief = response.status === 423 && minimum > seconds;
    if (isTooBrief && minimum <= LONGEST_SECONDS) {
      seconds = minimum;
      return 0;
    }
    onResponse(response);
    if (response.status >= 300) return retryMs;
    const granted = grantedSeconds(response, contactUri) || seconds;
    return (Math.max(1, Math.min(granted, seconds)) * 1000) / 2;
  }

  async function register() {
    const request = agent.makeRequest('REGISTER', `sip:${domain}`, undefined, {
      ...identity,
      cseq: {seq: ++seq, method: 'REGISTER'},
      expires: String(seconds),
    });
    const response = await agent.ask(request, peer());
    if (isStopped) return;
    // Each challenge used up a number.
    seq = response.headers.cseq?.seq ?? seq + 3;
    timer = setTimeout(register, waitAfter(response));
  }

  register();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

export {keepRegistered};
