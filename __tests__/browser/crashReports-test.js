import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {roommate, useApp} from '../support/app.js';
import {skip} from '../support/browser.js';
import {addKey} from '../support/entries.js';
import {startSentryReceiver} from '../support/sentryReceiver.js';
import {until} from '../support/server.js';

const sentry = await startSentryReceiver();
after(sentry.stop);

const sdkHasStarted = (page) => page.waitForFunction(() => window.__SENTRY__);

describe('crash reports', {skip}, () => {
  const app = useApp({BUZZER_SENTRY_DSN: sentry.dsn});

  test('errors and failed requests are sent, and nothing private is', async (t) => {
    const resetToken = 'r'.repeat(43);
    const {page, account, unit} = await app.openUnit(
      t,
      'account/password',
      {phones: [roommate]},
      {mayThrow: true},
    );
    const key = await addKey(account, unit);
    await sdkHasStarted(page);
    await page.enter('Current password', 'my wrong secret');
    await page.enter('New password', 'my next secret');
    await page.field('New password').press('Enter');
    await page.sees('That password is not right.');

    const leaks = [
      `Could not ring ${roommate.number}, (604) 234-5678 or 604.234.5678`,
      `No mail for ${account.email} about ${key.url}`,
      `Bearer ${account.token} sent ${JSON.stringify({password: account.password})}`,
    ];
    await page.evaluate(
      ([messages, token, password]) => {
        history.replaceState(null, '', `/app/reset-password?token=${token}`);
        console.error(password, ...messages);
        messages.forEach((message) =>
          setTimeout(() => {
            throw new TypeError(message);
          }),
        );
        const reason = {typed: password, number: '+16042345678'};
        // Chromium hides the rejections of scripts that a test injects.
        dispatchEvent(
          new PromiseRejectionEvent('unhandledrejection', {
            promise: Promise.resolve(),
            reason,
          }),
        );
      },
      [leaks, resetToken, account.password],
    );
    await until(() => sentry.received.length === 4);

    const events = sentry.events();
    const reported = events.map(({exception}) => exception.values[0].value);
    assert.ok(
      reported.includes('Could not ring [number], [number] or [number]'),
      reported,
    );
    for (const {breadcrumbs} of events) {
      assert.deepEqual(
        breadcrumbs.map(({data}) => data),
        [{method: 'POST', url: '/account/password', status_code: 422}],
      );
    }
    const sent = sentry.received.join('\n');
    assert.doesNotMatch(sent, /234\D5678|6042345678|secret/);
    for (const secret of [
      account.token,
      account.email,
      account.password,
      key.token,
      resetToken,
    ]) {
      assert.ok(!sent.includes(secret), `${secret} was sent`);
    }
  });
});

describe('with no DSN', {skip}, () => {
  const app = useApp();

  test('the app loads one script, and asks no other host for anything', async (t) => {
    const {page} = await app.openUnit(t, 'units');
    await page.sees('Practice mode');
    const loaded = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({name}) => name),
    );

    assert.equal(loaded.filter((url) => url.endsWith('.js')).length, 1);
    assert.deepEqual(
      loaded.filter((url) => !url.startsWith(app.server.url)),
      [],
    );
  });
});
