import {fileURLToPath} from 'node:url';
import {HOST, freePort, launch, needPeer, newFolder} from './launch.js';

const {path, skip: skipKamailio} = needPeer('kamailio', 'kamailio');

/**
 * @param {object} options
 * @param {URL} options.config a configuration with no `listen` line
 * @param {Record<string, string | number>} [options.defines] its #!define values
 * @param {Record<string, string>} [options.files] to put in its working folder
 */
const startKamailio = async ({
  config,
  defines = {},
  files,
  port = freePort(),
  args = [],
  seconds,
}) => {
  const folder = newFolder(files);
  const kamailio = launch(
    path,
    [
      ...['-f', fileURLToPath(config), '-l', `udp:${HOST}:${port}`],
      ...['-DD', '-E', '-T', '-S', '-w', folder, '-Y', folder],
      ...Object.entries(defines).flatMap(([name, value]) => [
        '-A',
        `${name}=${JSON.stringify(value)}`,
      ]),
      ...args,
    ],
    {folder, seconds},
  );
  await kamailio.untilListening(port);
  return {...kamailio, host: HOST, port};
};

/**
 * A carrier that record-routes every call, and wants digest credentials for
 * the server's calls and registration. See carrier.cfg.
 */
const startCarrier = ({port, user, password, phonePort}) =>
  startKamailio({
    config: new URL('./carrier.cfg', import.meta.url),
    port,
    defines: {
      ACCOUNT: user,
      PASSWORD: password,
      PHONE: `sip:phone@${HOST}:${phonePort}`,
    },
  });

export {skipKamailio, startCarrier, startKamailio};
