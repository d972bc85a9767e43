import {isIPv4} from 'node:net';
import {parse, parsePayloads} from 'sdp-transform';
import {isG711} from './g711.js';

const MOST_STREAMS = 8;
const HOLD_ADDRESS = '0.0.0.0';
const FIRST_MULTICAST_OCTET = 224;

/**
 * @typedef {object} Description the other side's SDP, with every value checked
 * @property {string} address
 * @property {number} port
 * @property {number[]} codecs its G.711 payload types, best liked first
 * @property {number | null} eventType its 8 kHz telephone-event payload type
 * @property {boolean} sends
 * @property {boolean} receives
 * @property {(string | null)[]} streams for each of its m= lines, the line that
 *   declines it, or null for the audio that we take
 */

const isInRange = (value, lowest, highest) =>
  Number.isInteger(value) && value >= lowest && value <= highest;

const isUnicast = (address) =>
  isIPv4(address) && parseInt(address, 10) < FIRST_MULTICAST_OCTET;

const findEventType = (stream, payloadTypes) =>
  stream.rtp.find(
    ({codec, rate, payload}) =>
      String(codec).toLowerCase() === 'telephone-event' &&
      rate === 8000 &&
      isInRange(payload, 35, 127) &&
      payloadTypes.includes(payload),
  )?.payload ?? null;

const readAudio = (stream, session) => {
  const address = String((stream.connection ?? session.connection)?.ip);
  const payloadTypes = parsePayloads(stream.payloads);
  const codecs = payloadTypes.filter(isG711);
  const usable =
    stream.type === 'audio' &&
    stream.protocol === 'RTP/AVP' &&
    isInRange(stream.port, 1, 65535) &&
    isUnicast(address) &&
    codecs.length > 0;
  if (!usable) return null;

  const direction = stream.direction ?? session.direction ?? 'sendrecv';
  return {
    address,
    port: stream.port,
    codecs,
    eventType: findEventType(stream, payloadTypes),
    sends: direction.startsWith('send'),
    // RFC 3264 §8.4: older equipment holds a call with this address.
    receives: direction.includes('recv') && address !== HOLD_ADDRESS,
  };
};

const firstFormat = (stream) =>
  /^[\w.-]{1,32}/.exec(stream.payloads ?? '')?.[0];

const isWellFormed = (stream) =>
  stream.type && stream.protocol && firstFormat(stream);

// RFC 3264 §6: an answer keeps every stream's place, and declines with port 0.
const decline = (stream) =>
  `m=${stream.type} 0 ${stream.protocol} ${firstFormat(stream)}`;

/** @returns {Description | null} null unless it has audio that we can carry */
const readSdp = (text) => {
  const session = parse(String(text));
  const {media} = session;
  if (media.length > MOST_STREAMS || !media.every(isWellFormed)) return null;

  for (const taken of media) {
    const audio = readAudio(taken, session);
    if (audio) {
      const streams = media.map((one) => (one === taken ? null : decline(one)));
      return {...audio, streams};
    }
  }
  return null;
};

export {readSdp};
