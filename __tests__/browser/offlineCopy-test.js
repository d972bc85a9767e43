import assert from 'node:assert/strict';
import {cpSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {useApp} from '../support/app.js';
import {skip, waitForOfflineCopy} from '../support/browser.js';
import {scratchFolder, until} from '../support/server.js';

const built =
  process.env.BUZZER_WEB_ROOT ??
  fileURLToPath(new URL('../../web/dist', import.meta.url));
const webRoot = scratchFolder();

/** Makes the served files look like the next build's: a new script name, and a new id. */
function upgrade() {
  const [script] = readFileSync(join(webRoot, 'index.html'), 'utf8').match(
    /assets\/[^"]+\.js/,
  );
  renameSync(join(webRoot, script), join(webRoot, 'assets/next.js'));
  for (const file of ['index.html', 'serviceWorker.js'].map((name) =>
    join(webRoot, name),
  )) {
    const next = readFileSync(file, 'utf8')
      .replace(script, 'assets/next.js')
      .replace('"id":"', '"id":"next-');
    writeFileSync(file, next);
  }
}

describe('the offline copy', {skip}, () => {
  const app = useApp({BUZZER_WEB_ROOT: webRoot});

  test('gives way to a new build, which then also starts offline', async (t) => {
    cpSync(built, webRoot, {
      recursive: true,
      filter: (file) => !/\.(br|gz)$/.test(file),
    });
    const page = await app.open(t, '', {serviceWorkers: 'allow'});
    const runningScript = () => page.getAttribute('script', 'src');
    await waitForOfflineCopy(page);
    upgrade();

    await page.reload();
    await page.sees('Sign up');
    assert.notEqual(await runningScript(), '/app/assets/next.js');
    await until(
      async () =>
        /^virtual-buzzer-next-\w+$/.test(
          (await page.evaluate(() => caches.keys())).join(),
        ),
      30_000,
    );

    await page.context().setOffline(true);
    await page.reload();
    await page.sees('Sign up');
    assert.equal(await runningScript(), '/app/assets/next.js');
  });
});
