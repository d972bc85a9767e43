import {Cron} from 'croner';
import {startPhoneService} from './calls/phoneService.js';
import {createBus} from './db/bus.js';
import {openDatabase} from './db/database.js';
import {createHttpApp} from './http/app.js';
import {loadBillingModule} from './outbound/billingModule.js';
import {createMailer} from './outbound/mail.js';
import {startPushSender} from './outbound/pushSender.js';
import {startPracticeNetwork} from './practice/network.js';
import {practiceRoutes} from './practice/routes.js';
import {createServices} from './services/index.js';
import {createLocalStore} from './services/localStore.js';

const practiceTrunk = ({host, port}) => ({
  host,
  port,
  allow: [host],
  numberFormat: 'e164',
  prefix: '',
});

async function startParts(settings, {logger, print, timings}, onStop) {
  const db = await openDatabase(settings.database);
  onStop(() => db.destroy());

  const pushSender =
    settings.pushSender && (await startPushSender(settings.pushSender, logger));
  onStop(() => pushSender?.stop());

  let url;
  const services = createServices({
    db,
    settings,
    logger,
    pushSender,
    bus: createBus(),
    billing:
      settings.billing === 'local'
        ? createLocalStore(db)
        : await loadBillingModule(settings.billing, logger),
    sendMail: await createMailer(settings, print),
    publicUrl: () => settings.publicUrl ?? url,
  });
  onStop(services.buzzes.flush);

  const practice = settings.trunk ? null : await startPracticeNetwork();
  onStop(() => practice?.stop());

  const phoneService = await startPhoneService({
    sip: settings.sip,
    rtpPorts: settings.rtpPorts,
    trunk: settings.trunk ?? practiceTrunk(practice),
    services,
    logger,
    timings,
  });
  onStop(phoneService.stop);
  practice?.connect(phoneService.address);

  const app = await createHttpApp({
    settings,
    services,
    logger,
    ringPhone: phoneService.ringPhone,
    checkHealth: services.checkDatabase,
  });
  onStop(() => app.close());
  if (practice) {
    await app.register(practiceRoutes, {
      practice,
      publicUrl: settings.publicUrl,
    });
  }
  url = await app.listen({host: settings.http.host, port: settings.http.port});

  // Only once the ports are ours: a second start by mistake must not touch the first one's calls.
  await services.interruptedCalls.closeAll();

  let running;
  const minuteJobs = new Cron(
    '* * * * *',
    {protect: true},
    () => (running = services.runMinuteJobs()),
  );
  onStop(() => {
    minuteJobs.stop();
    return running;
  });

  return {url, db, services, practice, phoneService};
}

/**
 * Wires the parts together and starts them. `stop` ends them in the opposite order.
 * @param {{logger: object, print: (text: string) => void, timings?: object}} options
 */
async function startServer(settings, options) {
  const stops = [];
  async function stop() {
    while (stops.length > 0) {
      await stops.pop()();
    }
  }
  try {
    return {
      ...(await startParts(settings, options, (stopPart) =>
        stops.push(stopPart),
      )),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

export {startServer};
