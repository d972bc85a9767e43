import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';

/** Writes the service worker, with the files that the page needs to start. */
const offlineCopy = ({worker}) => ({
  name: 'offline-copy',
  apply: 'build',
  enforce: 'post',
  async generateBundle(_, bundle) {
    const page = String(bundle['index.html'].source);
    const linked = page.matchAll(/(?:href|src)="([^"]*\/assets\/[^"]+)"/g);
    const build = {
      id: createHash('sha256').update(page).digest('hex').slice(0, 16),
      files: [...linked].map(([, url]) => url),
    };
    const code = await readFile(worker, 'utf8');
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const BUILD = ${JSON.stringify(build)};\n${code}`,
    });
  },
});

export {offlineCopy};
