const HEADER_BYTES = 12;
const LARGEST_PACKET = 1500;
const VERSION_2 = 0x80;

/**
 * @typedef {object} RtpHeader
 * @property {boolean} marker
 * @property {number} payloadType
 * @property {number} sequence
 * @property {number} timestamp
 * @property {number} ssrc
 */

/**
 * RFC 3550 §5.1. The result's `bytes` are a view of the datagram: twelve bytes
 * that a relay may overwrite with its own header, then the bare payload.
 *
 * @param {Buffer} datagram
 * @returns {(RtpHeader & {bytes: Buffer}) | null} null unless it is sound RTP
 */
const readRtp = (datagram) => {
  const size = datagram.length;
  const flags = datagram[0];
  if (size <= HEADER_BYTES || size > LARGEST_PACKET) return null;
  if ((flags & 0xc0) !== VERSION_2) return null;

  let start = HEADER_BYTES + 4 * (flags & 0x0f);
  if (flags & 0x10) {
    if (start + 4 > size) return null;
    start += 4 + 4 * datagram.readUInt16BE(start + 2);
  }
  const end = flags & 0x20 ? size - datagram[size - 1] : size;
  if (start >= end) return null;

  return {
    marker: datagram[1] > 0x7f,
    payloadType: datagram[1] & 0x7f,
    sequence: datagram.readUInt16BE(2),
    timestamp: datagram.readUInt32BE(4),
    ssrc: datagram.readUInt32BE(8),
    bytes:
      flags === VERSION_2
        ? datagram
        : datagram.subarray(start - HEADER_BYTES, end),
  };
};

const payloadOf = (packet) => packet.bytes.subarray(HEADER_BYTES);
const payloadSize = (packet) => packet.bytes.length - HEADER_BYTES;

/** Sequence numbers and timestamps wrap here, so callers need not. */
const writeHeader = (bytes, header) => {
  bytes[0] = VERSION_2;
  bytes[1] = (header.marker ? 0x80 : 0) | header.payloadType;
  bytes.writeUInt16BE(header.sequence & 0xffff, 2);
  bytes.writeInt32BE(header.timestamp | 0, 4);
  bytes.writeInt32BE(header.ssrc | 0, 8);
  return bytes;
};

/**
 * @param {RtpHeader} header
 * @param {Uint8Array} payload
 */
const writeRtp = (header, payload) => {
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + payload.length);
  bytes.set(payload, HEADER_BYTES);
  return writeHeader(bytes, header);
};

/** How far sequence number `to` is ahead of `from`, across the wrap. */
const sequenceGap = (from, to) => ((to - from) << 16) >> 16;

export {payloadOf, payloadSize, readRtp, sequenceGap, writeHeader, writeRtp};
