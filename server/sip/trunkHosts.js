import {lookup} from 'node:dns/promises';
import {EventEmitter} from 'node:events';
import {BlockList, isIPv4} from 'node:net';

const LOOKUP_EVERY_MS = 60_000;
const REMEMBERED_HOSTS = 1000;

function toBlockList(ranges) {
  const list = new BlockList();
  for (const range of ranges) {
    const [address, bits = 32] = range.split('/');
    if (isIPv4(address)) list.addSubnet(address, Number(bits));
  }
  return list;
}

/** Where the trunk is, and which hosts speak for it. Emits 'change' when DNS has been read again. */
class TrunkHosts extends EventEmitter {
  /** Where new calls go. @type {import('./messages.js').Peer} */
  peer;
  /** The trunk's own addresses and the allow-list. @type {BlockList} */
  trusted;
  #callers;
  #trunk;
  #timer;
  // A BlockList is too slow to ask for every packet.
  #knownTrusted = new Set();

  /** @param {{host: string, port: number, allow?: string[]}} trunk */
  static async find(trunk, onError) {
    const hosts = new TrunkHosts();
    hosts.#trunk = trunk;
    await hosts.#lookUp();
    if (!isIPv4(trunk.host)) {
      const lookUpAgain = () => hosts.#lookUp().catch(onError);
      hosts.#timer = setInterval(lookUpAgain, LOOKUP_EVERY_MS).unref();
    }
    return hosts;
  }

  isTrusted(address) {
    if (this.#knownTrusted.has(address)) return true;
    if (!isIPv4(address) || !this.trusted.check(address)) return false;
    if (this.#knownTrusted.size < REMEMBERED_HOSTS) {
      this.#knownTrusted.add(address);
    }
    return true;
  }

  mayCall(address) {
    return this.#callers.check(address);
  }

  stop() {
    clearInterval(this.#timer);
  }

  async #lookUp() {
    const {host, port, allow} = this.#trunk;
    const found = await lookup(host, {family: 4, all: true});
    const addresses = found.map(({address}) => address);
    // Calls in progress still hear from the address that they were sent to.
    const previous = this.peer ? [this.peer.address] : [];
    if (!addresses.includes(previous[0])) {
      this.peer = {address: addresses[0], port};
    }
    this.#callers = toBlockList(allow ?? addresses);
    this.trusted = toBlockList([...(allow ?? []), ...addresses, ...previous]);
    this.#knownTrusted.clear();
    this.emit('change');
  }
}

export {TrunkHosts};
