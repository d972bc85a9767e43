import {createLogger} from '../logger.js';
import {startServer} from '../start.js';

function describe({url, practice, phoneService: {address}}, settings) {
  const site = settings.publicUrl ?? url;
  return [
    'Virtual Buzzer is running.',
    `  App       ${site}/app/`,
    practice &&
      `  Practice  ${site}/practice  (a callbox and phones, with no carrier)`,
    `  HTTP      ${url}`,
    `  SIP       udp://${address.host}:${address.port}`,
  ]
    .filter(Boolean)
    .join('\n');
}

async function serve(settings) {
  const server = await startServer(settings, {
    logger: createLogger(settings.logLevel),
    print: console.log,
  });
  process.once('SIGINT', server.stop);
  process.once('SIGTERM', () => server.phoneService.drain().then(server.stop));
  console.log(describe(server, settings));
}

export {serve};
