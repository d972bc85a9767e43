// Installs and builds whatever is missing or out of date, for `npm start` and `npm test`, and as
// npm's `prepare` step when the package is installed or packed. It may run before any package is
// installed, so it uses Node alone.
import {spawnSync} from 'node:child_process';
import {hash} from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

const WEB_BUILD = join('web', 'dist');
const WEB_SOURCES = [
  'App.js',
  'app.json',
  'index.js',
  'package-lock.json',
  'rules',
  'src',
  'web',
];
const INSTALLED_STAMP = join('node_modules', '.lockfile-hash');

function npm(command) {
  const {status} = spawnSync(`npm ${command}`, {
    shell: true,
    // Standard output belongs to whatever runs us, such as `npm pack --json`.
    stdio: ['inherit', process.stderr, 'inherit'],
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const lockfileHash = () => hash('sha256', readFileSync('package-lock.json'));
const markInstalled = () => writeFileSync(INSTALLED_STAMP, lockfileHash());
const isInstalled = () =>
  existsSync(INSTALLED_STAMP) &&
  readFileSync(INSTALLED_STAMP, 'utf8') === lockfileHash();

function install() {
  console.error('Installing packages. The first time takes a few minutes.');
  // npm hands its own flags down to scripts, so those of `npm pack` or `npm install -g` are undone.
  npm(
    `${existsSync('node_modules') ? 'install' : 'ci'} --include=dev --global=false --dry-run=false --json=false --no-audit --no-fund`,
  );
  markInstalled();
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

function buildIfStale() {
  const page = join(WEB_BUILD, 'index.html');
  if (
    !existsSync(page) ||
    statSync(page).mtimeMs < Math.max(...WEB_SOURCES.map(lastChange))
  ) {
    npm('run build:web');
  }
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const followsFullInstall =
  process.env.npm_lifecycle_event === 'prepare' &&
  ['ci', 'install'].includes(process.env.npm_command) &&
  existsSync(join('node_modules', 'vite'));
if (followsFullInstall) {
  markInstalled();
} else if (!isInstalled()) {
  install();
}
buildIfStale();
