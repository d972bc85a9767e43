import {contactOf, readRoutes, readUri} from './addresses.js';
import {Dialog, dialogId} from './dialog.js';
import {makeResponse, newTag} from './messages.js';

/** A call to us, from its INVITE on. A CANCEL is an 'ended' like any other hang-up. */
class IncomingCall extends Dialog {
  /** @type {'unanswered' | 'answered' | 'refused'} */
  #state = 'unanswered';
  #agent;
  #tag;
  #respond;
  #onFinalReply;

  constructor(agent, invite, respond, onFinalReply) {
    const tag = newTag();
    const {from, to, cseq, 'call-id': callId} = invite.headers;
    super(agent, {
      id: dialogId(callId, tag, invite.from.tag),
      callId,
      local: `${to};tag=${tag}`,
      remote: from,
      target: contactOf(invite),
      routes: readRoutes(invite.headers['record-route']),
      peer: invite.peer,
      localSeq: 0,
      remoteSeq: cseq.seq,
    });
    this.invite = invite;
    this.#tag = tag;
    this.#respond = respond;
    this.#onFinalReply = onFinalReply;
    this.#agent = agent;
  }

  /** The user parts of the Request-URI, To and From, each '' when there is none. */
  get users() {
    const userOf = (uri) => readUri(uri)?.user ?? '';
    const {uri, to, from} = this.invite;
    return {target: userOf(uri), to: userOf(to.uri), from: userOf(from.uri)};
  }

  /** Their SDP, or '' when they leave the offer to us. */
  get offer() {
    return this.invite.content.trim() && this.invite.content;
  }

  ring(status = 180, content = undefined) {
    if (this.#state !== 'unanswered') return;
    const headers = {...this.#agent.sessionHeaders(content), ...this.#route};
    this.#reply(status, {headers, content});
  }

  /** @param {import('./dialog.js').Audio} audio */
  answer(audio) {
    if (this.#state !== 'unanswered') return false;
    this.audio = audio;
    const extras = {tag: this.#tag, headers: this.#route};
    if (!this.acceptSession(this.invite, this.#respond, extras)) {
      this.#refuse(488, {reason: 'failed'});
      return false;
    }
    this.#settle('answered');
    return true;
  }

  /** Refuses the call with `status` if it is not yet answered, and otherwise sends BYE. */
  hangUp(status = 486, headers = undefined) {
    if (this.#state === 'unanswered') this.#refuse(status, {headers});
    else super.hangUp();
  }

  receiveCancel(cancel, respond) {
    respond(makeResponse(cancel, 200, {tag: this.#tag}));
    this.#refuse(487, {reason: 'hung_up'});
  }

  receive(request, respond) {
    if (this.#state !== 'unanswered') return super.receive(request, respond);
    if (request.method === 'BYE') return this.receiveCancel(request, respond);
    // The first offer has no answer yet, so a second one must wait (14.2; RFC 3311, 5.2).
    const isOffer = request.method === 'INVITE' || request.content.trim();
    const headers = isOffer ? {'retry-after': '2'} : undefined;
    respond(makeResponse(request, isOffer ? 500 : 200, {headers}));
  }

  get #route() {
    return {'record-route': this.invite.headers['record-route']};
  }

  #reply(status, extras) {
    this.#respond(
      makeResponse(this.invite, status, {tag: this.#tag, ...extras}),
    );
  }

  #refuse(status, {headers, reason}) {
    this.#reply(status, {headers});
    this.#settle('refused');
    this.end(reason);
  }

  #settle(state) {
    this.#state = state;
    this.#onFinalReply();
  }
}

export {IncomingCall};
