// Installs and builds whatever is missing or out of date. It runs before any package is installed,
// so it uses Node alone.
import {spawnSync} from 'node:child_process';
import {hash} from 'node:crypto';
import {
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const WEB_BUILD = join('web', 'dist');
const WEB_SOURCES = [
  'App.js',
  'index.js',
  'package-lock.json',
  'rules',
  'src',
  'web',
];
const INSTALLED_STAMP = join('node_modules', '.lockfile-hash');

function npm(command) {
  const {status} = spawnSync(`npm ${command}`, {shell: true, stdio: 'inherit'});
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function lastChange(path) {
  const info = statSync(path);
  const inside = info.isDirectory()
    ? readdirSync(path).map((name) => join(path, name))
    : [];
  return Math.max(
    info.mtimeMs,
    ...inside.filter((child) => child !== WEB_BUILD).map(lastChange),
  );
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const lockfileHash = () => hash('sha256', readFileSync('package-lock.json'));
if (
  !existsSync(INSTALLED_STAMP) ||
  readFileSync(INSTALLED_STAMP, 'utf8') !== lockfileHash()
) {
  console.log('Installing packages. The first time takes a few minutes.');
  npm(
    `${existsSync('node_modules') ? 'install' : 'ci'} --include=dev --no-audit --no-fund`,
  );
  writeFileSync(INSTALLED_STAMP, lockfileHash());
}

const page = join(WEB_BUILD, 'index.html');
if (
  !existsSync(page) ||
  statSync(page).mtimeMs < Math.max(...WEB_SOURCES.map(lastChange))
) {
  npm('run build:web');
}
