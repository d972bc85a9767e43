import {hash, randomBytes} from 'node:crypto';

/** 32 random URL-safe characters. */
const newToken = () => randomBytes(24).toString('base64url');

const digest = (text) => hash('sha256', text, 'base64url');

export {digest, newToken};
