import {DAY, SECOND} from '../../rules/time.js';
import {now} from '../clock.js';

/** This server's row in `servers`. Each beat moves its expiry, which shows the others that it lives. */
function createHeartbeat({db, serverId}) {
  let lastBeat = -Infinity;

  async function beat() {
    await db('servers')
      .insert({id: serverId, expiresAt: now() + DAY})
      .onConflict('id')
      .merge();
    lastBeat = performance.now();
  }

  /** Writes, since a full disk still reads; but anyone can ask, so only once a second. */
  const checkDatabase = () =>
    performance.now() - lastBeat > SECOND ? beat() : db('users').first('id');

  return {beat, checkDatabase};
}

export {createHeartbeat};
