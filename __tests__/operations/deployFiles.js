// The files in deploy/, with this machine's addresses in place of the examples.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {HOST, needPeer} from '../support/peers/launch.js';
import {scratchFolder} from '../support/server.js';

const {path: openssl, skip: skipOpenssl} = needPeer('openssl', 'openssl');

/** @param {Record<string, string>} replacements each must be found */
function deployFile(name, replacements = {}) {
  let text = readFileSync(
    new URL(`../../deploy/${name}`, import.meta.url),
    'utf8',
  );
  for (const [example, value] of Object.entries(replacements)) {
    assert.ok(text.includes(example), `${name} has no ${example}`);
    text = text.replaceAll(example, value);
  }
  return text;
}

/** A self-signed certificate for loopback, in a `folder` that stands for /etc/ssl/buzzer. */
function makeCertificate() {
  const folder = scratchFolder();
  const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -subj /CN=${HOST} -addext subjectAltName=IP:${HOST} -keyout privkey.pem -out fullchain.pem`;
  execFileSync(openssl, request.split(' '), {cwd: folder, stdio: 'pipe'});
  const read = (name) => readFileSync(join(folder, name));
  return {folder, cert: read('fullchain.pem'), key: read('privkey.pem')};
}

export {deployFile, makeCertificate, skipOpenssl};
