import assert from 'node:assert/strict';
import {afterEach, beforeEach, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {DAY, HOUR, MINUTE} from '../../rules/time.js';
import {addUnit, assertRefused, bodyOf, signUp} from '../support/client.js';
import {startTestServer, travelBack, travelTo} from '../support/server.js';
import {provider, sell} from './fixtures/billing.js';

const BUZZER_BILLING = fileURLToPath(
  new URL('./fixtures/billing.js', import.meta.url),
);

let server;
let account;
beforeEach(async () => {
  server = await startTestServer({BUZZER_BILLING});
  account = await signUp(server);
});
afterEach(() => {
  travelBack();
  provider.onReply = null;
  return server.stop();
});

async function subscribe() {
  const path = `/units/${(await addUnit(account, {plan: false})).id}`;
  const charge = sell(account.user.billingCustomerId);
  await bodyOf(account.post(`${path}/plan`, {receiptToken: charge.planId}));
  return {path, charge, read: () => bodyOf(account.get(path))};
}

function loseReply(number = 1) {
  let replies = 0;
  provider.onReply = () => {
    if (++replies === number) {
      throw new Error('the connection was reset');
    }
  };
}

const assertUnanswered = (request) =>
  assertRefused(request, 503, 'billing_unavailable');

function runJobsIn(ms) {
  travelTo(Date.now() + ms);
  return server.services.runMinuteJobs();
}

test('a charge restarted by a lost reply is stopped again', async () => {
  const canceled = await subscribe();
  await account.delete(`${canceled.path}/plan`);
  loseReply();
  await assertUnanswered(account.post(`${canceled.path}/plan/resume`));

  const ending = await subscribe();
  await account.patch(`${ending.path}/plan`, {renews: false});
  loseReply();
  await assertUnanswered(account.patch(`${ending.path}/plan`, {renews: true}));

  await runJobsIn(HOUR);
  assert.deepEqual(
    [canceled.charge.charging, ending.charge.charging],
    [false, false],
  );
  assert.ok((await canceled.read()).resumable);
  assert.equal((await ending.read()).planStatus, 'active');
});

test('a charge restarted by a lost reply does not outlive its unit', async () => {
  const {path, charge} = await subscribe();
  await account.delete(`${path}/plan`);
  loseReply();
  await assertUnanswered(account.post(`${path}/plan/resume`));
  await bodyOf(account.delete(path));
  assert.equal(charge.charging, false);
});

test('a retry after a lost reply does not renew early', async () => {
  const {path, charge} = await subscribe();
  const setRenews = (renews) => account.patch(`${path}/plan`, {renews});
  await setRenews(false);
  loseReply();
  await assertUnanswered(setRenews(true));
  await bodyOf(setRenews(true));
  await runJobsIn(HOUR);
  assert.deepEqual([charge.charging, charge.charges], [true, 1]);
});

const lastTries = {
  'the last daily try': () => runJobsIn(8 * DAY),
  "the owner's repair": async ({path, charge}) => {
    charge.cardDeclines = true;
    await runJobsIn(8 * DAY);
    charge.cardDeclines = false;
    await assertUnanswered(account.post(`${path}/plan/resume`));
  },
};

for (const [name, tryToPay] of Object.entries(lastTries)) {
  test(`a plan paid by ${name} becomes active though the reply was lost`, async () => {
    const plan = await subscribe();
    plan.charge.cardDeclines = true;
    await runJobsIn(32 * DAY);
    plan.charge.cardDeclines = false;
    loseReply();
    await tryToPay(plan);
    await runJobsIn(HOUR);
    assert.deepEqual(
      [(await plan.read()).planStatus, plan.charge.charges],
      ['active', 2],
    );
  });
}

test('billing that fails midway through deleting an account costs no unit', async () => {
  await subscribe();
  await subscribe();
  const remove = () => account.delete('/account', {password: account.password});
  loseReply(2);
  await assertUnanswered(remove());
  const {items} = await bodyOf(account.get('/units'));
  assert.deepEqual(
    items.map(({planStatus}) => planStatus),
    ['active', 'active'],
  );
  await bodyOf(remove());
});

test('slow billing leaves renewals to the next run, so that the other jobs and a stop need not wait', async () => {
  const plans = [await subscribe(), await subscribe()];
  const renewed = () => plans.filter(({charge}) => charge.charges === 2).length;
  provider.onReply = () => travelTo(Date.now() + MINUTE);
  await runJobsIn(32 * DAY);
  assert.equal(renewed(), 1);
  await runJobsIn(MINUTE);
  assert.equal(renewed(), 2);
});
