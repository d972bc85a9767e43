import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {addPhoneInApp, roommate, useApp} from '../support/app.js';
import {skip, waitForOfflineCopy} from '../support/browser.js';
import {signUp} from '../support/client.js';
import {until} from '../support/server.js';

describe('connection and addresses', {skip}, () => {
  const app = useApp();

  const isApi = ({pathname}) => !pathname.startsWith('/app/');
  const cacheHas = (page, words) =>
    until(async () =>
      (await page.evaluate(() => JSON.stringify(localStorage))).includes(words),
    );

  /** Lets a test cut the page's event socket, and keep it cut. It works from the next page load. */
  const interceptSocket = async (page) => {
    const line = {isUp: true, sockets: []};
    await page.routeWebSocket(/events/, (socket) => {
      if (line.isUp) {
        line.sockets.push(socket, socket.connectToServer());
      } else {
        socket.close();
      }
    });
    line.cut = () => {
      line.isUp = false;
      line.sockets.forEach((socket) => socket.close());
    };
    return line;
  };

  test('a save times out after 15 s, keeps its values, and the retry makes no second phone', async (t) => {
    const {page, unit, reread} = await app.openUnit(t, 'units/:unit');
    let replies = 0;
    await page.route(`**/units/${unit.id}/phones`, async (route) => {
      // The first save reaches the server, but its reply never comes back.
      const isLost = route.request().method() === 'POST' && replies++ === 0;
      await (isLost ? route.fetch() : route.continue());
    });
    await addPhoneInApp(page, roommate);

    await page.sees('The server is taking too long to answer.');
    assert.equal(await page.field('Name').inputValue(), 'Roommate');
    await page.hit('Try again');
    await page.sees('1 of 5');
    assert.equal((await reread('/phones')).items.length, 1);
  });

  test('a list shows that it is loading, then why it failed, and loads on a retry', async (t) => {
    const page = await app.open(t, '', {account: await signUp(app.server)});
    const failure = {status: 500, json: {error: {code: 'internal'}}};
    let fail;
    const failing = new Promise((resolve) => (fail = resolve));
    await page
      .context()
      .addInitScript(() => localStorage.removeItem('virtual-buzzer.cache'));
    await page.route(`${app.server.url}/units`, (route) =>
      failing.then(() => route.fulfill(failure)),
    );
    await page.reload();

    await page.getByRole('progressbar', {name: 'Loading'}).waitFor();
    fail();
    await page.sees('Something went wrong on our side. Try again.');
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await page.hit('Try again');
    await page.sees('Add your first unit');
  });

  test('an unreachable server makes the app read-only until it is back', async (t) => {
    const {page} = await app.openUnit(t, 'units/:unit');
    await page.sees('Buzzer calls will go unanswered');
    await page.route(isApi, (route) => route.abort());
    await addPhoneInApp(page, roommate);

    await page.sees(/^The server cannot be reached. Showing saved data/);
    assert.ok(await page.control('Save').isDisabled());
    assert.ok(await page.control('Try again').isDisabled());
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await page.hit('Save');
    await page.sees('1 of 5');
  });

  test('a cold start with no network shows the saved lists', async (t) => {
    const {page} = await app.openUnit(
      t,
      'units/:unit',
      {phones: [roommate]},
      {serviceWorkers: 'allow'},
    );
    await cacheHas(page, 'Roommate');
    await waitForOfflineCopy(page);
    await page.context().setOffline(true);
    await page.reload();

    await page.sees(/^You are offline\. Showing saved data/);
    await page.sees('Roommate');
    assert.ok(await page.control(/^Pause forwarding/, 'switch').isDisabled());
  });

  test('what happened while the event socket was down is caught up', async (t) => {
    const {page, account, unit} = await app.openUnit(t, 'units/:unit');
    const line = await interceptSocket(page);
    await page.reload();
    await page.sees('No one has buzzed today.');
    await until(() => line.sockets.length > 0);
    line.cut();
    await app.buzz(unit);
    await app.callboxIs('busy');
    await account.post(`/units/${unit.id}/phones`, roommate);

    line.isUp = true;
    await page.sees('No phones to ring');
    await page.sees('Roommate');
    await page.hit('Back');
    await page.control(/Apt 4B.*Missed call/).waitFor();
  });

  test('screens have real addresses that survive a reload, and Back retraces them', async (t) => {
    const {page, unit} = await app.openUnit(t, '');
    const home = `${app.server.url}/app/units/${unit.id}`;
    await page.hit(/^Apt 4B/);
    await page.waitForURL(home);
    await page.hit('Settings', 'tab');
    await page.waitForURL(`${home}/settings`);
    assert.equal(await page.title(), 'Settings · Apt 4B · Virtual Buzzer');

    await page.goBack();
    await page.sees('Phones that ring');
    await page.goBack();
    await page.sees('Units');

    await page.goto(`${home}/rename`);
    await page.hit('Back');
    await page.waitForURL(`${home}/settings`);
    await page.reload();
    await page.sees('Door-open tone');
    await page.goto(`${app.server.url}/app/no/such/screen`);
    await page.sees('Units');
  });
});
