import {setTimeout as sleep} from 'node:timers/promises';
import {SECOND} from '../../rules/time.js';

const PATIENCE_MS = 4 * SECOND;
const RETRY_MS = 1;

const isLocked = (error) => error.code?.startsWith('SQLITE_BUSY');

/**
 * SQLite waits for another process's write lock by stopping the thread, and SIP with it. This
 * makes the connection's statements wait on timers: `run` and `all` then give a promise.
 */
function waitForLocksOnTimers(connection) {
  let gaveUpAt = -Infinity;

  async function retry(attempt) {
    // Those queued behind a wait that failed have been waiting too, so they get one more try.
    const isQueued = performance.now() - gaveUpAt < SECOND;
    const deadline = performance.now() + (isQueued ? 0 : PATIENCE_MS);
    for (;;) {
      await sleep(RETRY_MS);
      try {
        return attempt();
      } catch (error) {
        if (!isLocked(error)) {
          throw error;
        }
        if (performance.now() >= deadline) {
          gaveUpAt = isQueued ? gaveUpAt : performance.now();
          throw error;
        }
      }
    }
  }

  const patient = (statement, method) => (values) => {
    const attempt = () => method.call(statement, values);
    try {
      return attempt();
    } catch (error) {
      if (!isLocked(error)) {
        throw error;
      }
      return retry(attempt);
    }
  };

  const prepare = connection.prepare.bind(connection);
  connection.prepare = (sql) => {
    const statement = prepare(sql);
    return Object.assign(statement, {
      all: patient(statement, statement.all),
      run: patient(statement, statement.run),
    });
  };
  connection.pragma('busy_timeout = 0');
}

export {waitForLocksOnTimers};
