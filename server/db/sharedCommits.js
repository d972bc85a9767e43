import {transactCompiled} from './compiledQueries.js';
import {isPostgres} from './database.js';

const LONGEST_WAIT_MS = 25;

/**
 * Gives a `transact(work)` for the busiest writes. SQLite waits for the disk at each commit, so
 * work that arrives together shares one; PostgreSQL does that by itself. Work may run twice, so
 * it must touch nothing but the database. With `{canWait: true}`, it gives more urgent work a
 * moment to come along.
 */
function shareCommits(db) {
  const alone = (work) => transactCompiled(db, work);
  if (isPostgres(db)) {
    return alone;
  }

  let waiting = [];
  let soon;
  let later;

  async function commitWaiting() {
    const jobs = waiting;
    waiting = [];
    clearImmediate(soon);
    clearTimeout(later);
    soon = later = undefined;
    try {
      const results = await alone(async (run) => {
        const done = [];
        for (const {work} of jobs) {
          done.push(await work(run));
        }
        return done;
      });
      jobs.forEach(({resolve}, index) => resolve(results[index]));
    } catch (error) {
      // One bad job must not fail its neighbours, but a failing database fails them all.
      const databaseFailed = /^SQLITE_(?!CONSTRAINT)/.test(error.code);
      jobs.forEach(({work, resolve, reject}) =>
        databaseFailed ? reject(error) : resolve(alone(work)),
      );
    }
  }

  return (work, {canWait = false} = {}) =>
    new Promise((resolve, reject) => {
      waiting.push({work, resolve, reject});
      if (canWait) {
        later ??= setTimeout(commitWaiting, LONGEST_WAIT_MS);
      } else {
        soon ??= setImmediate(commitWaiting);
      }
    });
}

export {shareCommits};
