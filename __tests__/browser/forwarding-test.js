import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {addPhoneInApp, frontDesk, roommate, useApp} from '../support/app.js';
import {skip} from '../support/browser.js';
import {until} from '../support/server.js';

const cases = JSON.parse(
  readFileSync(new URL('../cases/phone-numbers.json', import.meta.url)),
);

const phonesNamed = (...names) =>
  names.map((name, index) => ({name, number: `+1604234560${index}`}));

describe('forwarding', {skip}, () => {
  const app = useApp();

  const openHome = (t, phones) => app.openUnit(t, 'units/:unit', {phones});
  const savedPhones = async (reread, field) =>
    (await reread('/phones')).items.map((phone) => phone[field]);

  test('a phone is added, formatted as typed, edited and deleted', async (t) => {
    const {page, reread} = await openHome(t);
    await page.sees('Buzzer calls will go unanswered');
    await page.hit('Add your first phone');
    await page.enter('Name', '<b>Me</b> {{tone}}');
    await page.field('Phone number').pressSequentially('6042345678');
    assert.equal(
      await page.field('Phone number').inputValue(),
      '(604) 234-5678',
    );
    await page.hit('Save');

    await page.hit('<b>Me</b> {{tone}} +1 (604) 234-5678');
    await page.enter('Name', 'Roommate');
    await page.hit(/^Press a key to answer/, 'switch');
    await page.hit('Save');
    await page.hit('Roommate +1 (604) 234-5678 Press a key to answer');
    assert.deepEqual(await savedPhones(reread, 'confirmAnswer'), [true]);

    await page.hit('Delete phone');
    await page.hit('Delete');
    await page.sees('Buzzer calls will go unanswered');
    assert.deepEqual(await savedPhones(reread, 'name'), []);
  });

  test('every spelling of a number is stored or refused as the cases say', async (t) => {
    const {page, reread} = await openHome(t, [
      {name: 'Mine', number: '+15142345678'},
    ]);
    for (const {typed, stored} of cases.filter(
      (one) => one.stored && !one.unless,
    )) {
      await page.hit(/^Mine/);
      await page.enter('Phone number', typed);
      await page.hit('Save');
      await page.sees('Phones that ring');
      assert.deepEqual(await savedPhones(reread, 'number'), [stored], typed);
    }

    await page.hit('Add phone');
    await page.enter('Name', 'Refused');
    for (const {typed} of cases.filter((one) => one.refused || one.unless)) {
      await page.enter('Phone number', '604 234 5000');
      await page.getByRole('alert').waitFor({state: 'hidden'});
      await page.enter('Phone number', typed);
      await page.hit('Save');
      await page.getByRole('alert').waitFor();
    }
    assert.deepEqual(await savedPhones(reread, 'name'), ['Mine']);
  });

  test('a sixth phone is refused, also when another device added the fifth meanwhile', async (t) => {
    const {page, account, unit} = await openHome(
      t,
      phonesNamed('A', 'B', 'C', 'D'),
    );
    await page.hit('Add phone');
    await page.enter('Name', 'Late');
    await page.enter('Phone number', frontDesk.number);
    await account.post(`/units/${unit.id}/phones`, roommate);
    await page.hit('Save');
    await page.sees('A unit can forward to up to 5 phones.');

    await page.hit('Back');
    await page.hit('Discard');
    await page.sees('5 of 5');
    await page.hit('Add phone');
    await page.sees('A unit can forward to up to 5 phones.');
  });

  test('phones are reordered by keyboard, and each move is announced', async (t) => {
    const {page, reread} = await openHome(
      t,
      phonesNamed('One', 'Two', 'Three'),
    );
    await page.control('Reorder').press('Enter');
    await page.control('Move One down').focus();
    await page.keyboard.press('Enter');
    await page.locator('[aria-live]').getByText('One is 2 of 3.').waitFor();
    await page.keyboard.press('Enter');
    await page.sees('One is 3 of 3.');

    await until(
      async () => `${await savedPhones(reread, 'name')}` === 'Two,Three,One',
    );
  });

  test('pausing keeps phones quiet, and is plain on the card', async (t) => {
    const {page, unit, reread} = await openHome(t, [roommate]);
    await page.control(/^Pause forwarding/, 'switch').press('Space');
    await until(async () => (await reread()).forwardingPaused);
    await page.hit('Back');
    await page.sees('Paused');

    await app.buzz(unit);
    await app.callboxIs('busy');
    await page.sees('Forwarding was paused');
  });

  test('the checklist follows the set-up, and goes with the first buzz', async (t) => {
    const {page, account, unit} = await openHome(t);
    await page.sees('0 of 3 done');
    await addPhoneInApp(page, roommate);
    await page.sees('1 of 3 done');
    await account.patch(`/units/${unit.id}`, {managerTold: true});
    await page.sees('2 of 3 done');

    await app.buzz(unit, [roommate]);
    await page.sees('Ringing');
    await page.seesNo('Before your first buzz');
    app.server.practice.hangUpCallbox();
    await page.sees('The visitor hung up');
  });

  test('"Ring this phone" rings it, and its row says when it could not be reached', async (t) => {
    const {page} = await openHome(t, [frontDesk]);
    await page.hit('Ring this phone: Front desk');
    await page.sees('Ringing Front desk. Test rings left today: 4.');
    await until(() => app.phoneStatus(frontDesk) === 'ringing');

    app.server.practice.decline(frontDesk.number);
    await page.sees(/^Could not be reached/);
  });

  test('leaving a form with changes asks first, also by the browser’s Back', async (t) => {
    const {page} = await openHome(t);
    await page.hit('Add phone');
    await page.enter('Name', 'Half-typed');
    await page.evaluate(() => history.back());
    await page.hit('Keep editing');
    assert.equal(await page.field('Name').inputValue(), 'Half-typed');
    await page.waitForURL(/\/phone$/);

    await page.hit('Back');
    await page.hit('Discard');
    await page.sees('Phones that ring');
  });
});
