import {transactCompiled} from './compiledQueries.js';
import {isPostgres} from './database.js';

const WAIT_FOR_COMPANY_MS = 25;
const WAIT_WHEN_BEHIND_MS = 8;
const IDLE_ENOUGH_MS = 0.2;

const idleMs = () => performance.nodeTiming.idleTime;

async function commitTogether(db, jobs) {
  try {
    const results = await transactCompiled(db, async (run) => {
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
      databaseFailed ? reject(error) : resolve(transactCompiled(db, work)),
    );
  }
}

/**
 * Gives a `transact(work, {canWait})` for the busiest writes. SQLite waits for the disk at each
 * commit, so work that arrives together shares one; PostgreSQL does that by itself. Work may run
 * twice, so it must touch nothing but the database. Work that can wait gives more urgent work a
 * moment to come along.
 */
function shareCommits(db) {
  if (isPostgres(db)) {
    return (work) => transactCompiled(db, work);
  }

  let waiting = [];
  let idleAtLastCommit = -Infinity;
  let urgent;
  let patient;

  function commitWaiting() {
    const jobs = waiting;
    waiting = [];
    urgent?.[Symbol.dispose]();
    clearTimeout(patient);
    urgent = patient = undefined;
    idleAtLastCommit = idleMs();
    commitTogether(db, jobs);
  }

  // Node reads only 32 packets in a turn, so a backlog needs several turns to fill one commit.
  const commitSoon = () =>
    idleMs() - idleAtLastCommit < IDLE_ENOUGH_MS
      ? setTimeout(commitWaiting, WAIT_WHEN_BEHIND_MS)
      : setImmediate(commitWaiting);

  return (work, {canWait = false} = {}) =>
    new Promise((resolve, reject) => {
      waiting.push({work, resolve, reject});
      if (canWait) {
        patient ??= setTimeout(commitWaiting, WAIT_FOR_COMPANY_MS);
      } else {
        urgent ??= commitSoon();
      }
    });
}

export {shareCommits};
