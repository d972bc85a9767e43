import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {addPhoneInApp, fillPlace, roommate, useApp} from '../support/app.js';
import {skip} from '../support/browser.js';
import {addUnit, signUp} from '../support/client.js';
import {until} from '../support/server.js';

const isFocused = (control) =>
  control.evaluate((element) => element === document.activeElement);

describe('an impatient resident', {skip}, () => {
  const app = useApp();

  /** Clicks as the second half of a double tap whose first half was on what the control replaced. */
  const strayTap = async (page, control) => {
    await control.hover();
    await page.mouse.down({clickCount: 2});
    await page.mouse.up({clickCount: 2});
  };

  test('the second half of a double tap neither pays, closes the sheet nor picks a number', async (t) => {
    const {page, reread} = await app.openUnit(t, 'add-unit/plan/:unit', {
      plan: false,
    });
    await page.hit('Continue to payment');
    await strayTap(page, page.control('Pay $5.99'));
    await page.mouse.move(20, 80);
    await page.mouse.down({clickCount: 2});
    await page.mouse.up({clickCount: 2});
    await page.hit('Refuse', 'radio');
    assert.equal((await reread()).planStatus, 'pending');

    await page.hit('Approve', 'radio');
    await page.hit('Pay $5.99');
    const numbers = page.getByRole('button', {name: /555-01/});
    await strayTap(page, numbers.first());
    const [lastDigits] = (await numbers.nth(1).innerText()).match(/01\d\d/);
    await numbers.nth(1).click();
    await page.sees('Tell your building manager');
    assert.ok((await reread()).phoneNumber.endsWith(lastDigits));
  });

  test('a save that ends after its form was left moves no screen', async (t) => {
    const {page, unit} = await app.openUnit(t, 'units/:unit');
    let reply = await page.holdReply('POST', `/units/${unit.id}/phones`);
    await addPhoneInApp(page, roommate);
    await page.hit('Back');
    await page.hit('Discard');
    await page.sees('Phones that ring');
    await reply.release();
    await page.hit('Keys', 'tab');

    await page.hit('Back');
    await page.hit('Add a unit');
    await fillPlace(page, 'Loft 12');
    reply = await page.holdReply('POST', '/units');
    await page.hit('Continue');
    await page.hit('Back');
    await reply.release();
    await page.control(/^Loft 12/).waitFor();
    assert.match(page.url(), /\/units$/);
  });

  test('the browser’s Back takes an open dialog away with its tab', async (t) => {
    const {page} = await app.openUnit(t, 'units/:unit');
    await page.hit('Settings', 'tab');
    await page.hit('Cancel plan');
    await page.sees('Cancel your plan?');
    await page.goBack();
    await page.seesNo('Cancel your plan?');
    await page.hit('Settings', 'tab');
    await page.hit('Release number');
  });

  test('every address of a deleted unit leads back to Units', async (t) => {
    const {page, account, unit} = await app.openUnit(t, 'units/:unit/phone', {
      plan: false,
    });
    await page.sees('Phone number');
    await account.delete(`/units/${unit.id}`, {});
    await page.sees('This unit is not here');

    for (const path of ['', '/log', '/phone/1', '/key', '/schedule']) {
      await page.goto(`${app.server.url}/app/units/${unit.id}${path}`);
      await page.hit('See my units');
      await page.sees('Add your first unit');
    }
  });

  test('the keyboard stays on the open screen, and Escape closes a dialog', async (t) => {
    const {page} = await app.openUnit(t, 'units/:unit/settings');
    const logged = [];
    page.on('console', (message) => {
      if (message.type() === 'error') {
        logged.push(message.text());
      }
    });

    const doorTone = page.control(/^Door-open tone/);
    await doorTone.press('Enter');
    await page.getByRole('dialog').waitFor();
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({state: 'detached'});
    await until(() => isFocused(doorTone));

    await page.control(/^Unit name/).press('Enter');
    await page.sees('Rename unit');
    for (let presses = 0; presses < 8; presses++) {
      await page.keyboard.press('Tab');
      assert.equal(await page.locator('[aria-hidden=true] :focus').count(), 0);
    }
    assert.deepEqual(logged, []);
  });

  test('a host finds one of many units by its name or number', async (t) => {
    const account = await signUp(app.server);
    for (let floor = 1; floor <= 30; floor++) {
      await addUnit(account, {label: `Suite ${floor}`, plan: false});
    }
    const {phoneNumber} = await addUnit(account, {label: 'Chalet Été'});
    const page = await app.open(t, '', {account});

    await page.enter('Search by name or number', 'ete');
    await page.sees('Chalet Été');
    await page.seesNo('Suite 1');
    await page.enter('Search by name or number', 'nowhere');
    await page.sees('Nothing matches. Try fewer letters.');
    await page.enter(
      'Search by name or number',
      `555 ${phoneNumber.slice(-4)}`,
    );
    await page.hit(/^Chalet Été/);
    await page.sees('Phones that ring');
  });
});
