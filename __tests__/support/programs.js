import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

// Debian keeps Kamailio in /usr/sbin, which is not on most users' PATH.
const folders = [...process.env.PATH.split(delimiter), '/usr/sbin'];

/**
 * Finds a system program that a suite needs. Pass `skip` on to `test` or `describe`.
 * @param {string | string[]} names the program, or the names that it goes by
 * @param {string} debianPackage
 * @param {string[]} [moreFolders] where else it may be
 * @returns {{path: string | undefined, skip: string | false}}
 */
function needProgram(names, debianPackage, moreFolders = []) {
  const candidates = [names].flat();
  const path = candidates
    .flatMap((name) =>
      [...folders, ...moreFolders].map((folder) => join(folder, name)),
    )
    .find((file) => existsSync(file));
  if (path) {
    return {path, skip: false};
  }
  const advice = `${candidates[0]} is not on PATH. Install it with: apt-get install ${debianPackage}`;
  if (process.env.CI === 'true') {
    throw new Error(advice);
  }
  console.warn(`*** SKIPPED: ${advice} ***`);
  return {path, skip: advice};
}

export {needProgram};
