import {once} from 'node:events';
import {pathToFileURL} from 'node:url';
import {Worker} from 'node:worker_threads';
import {OperatorError} from '../OperatorError.js';

const MAX_WAITING = 10_000;

/**
 * Runs the operator's sender on a thread of its own, so that however it blocks, throws or
 * exits, no call waits. Delivery is best-effort: past MAX_WAITING, pushes are dropped.
 */
async function startPushSender(path, logger) {
  let worker = null;
  let waiting = 0;
  let stopped = false;

  function startWorker() {
    waiting = 0;
    worker = new Worker(new URL('./pushWorker.js', import.meta.url), {
      workerData: pathToFileURL(path).href,
    })
      .on('message', ({finished, err}) => {
        waiting -= finished;
        if (err) {
          logger.warn({err}, 'the push sender failed');
        }
      })
      .on('error', (err) => logger.error({err}, 'the push sender crashed'))
      .on('exit', () => (worker = null));
    return worker;
  }

  await once(startWorker(), 'message').catch((error) => {
    throw new OperatorError(
      `BUZZER_PUSH_SENDER could not be loaded: ${error.message}`,
    );
  });

  return {
    send(push) {
      if (stopped) {
        return;
      }
      worker ??= startWorker();
      if (waiting >= MAX_WAITING) {
        logger.warn('a push was dropped, as the sender is too far behind');
        return;
      }
      waiting++;
      worker.postMessage(push);
    },
    stop() {
      stopped = true;
      return worker?.terminate();
    },
  };
}

export {startPushSender};
