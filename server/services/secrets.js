import {hash, randomBytes} from 'node:crypto';

/** 32 random letters and digits. Chat apps cut a - or _ off a link's end, or read it as styling. */
const newToken = () =>
  randomBytes(48).toString('base64url').replace(/[-_]/g, '').slice(0, 32);

const digest = (text) => hash('sha256', text, 'base64url');

export {digest, newToken};
