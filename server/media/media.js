import {BlockList} from 'node:net';
import {Worker} from 'node:worker_threads';
import {OperatorError} from '../OperatorError.js';
import {Leg} from './leg.js';
import {PortPool} from './portPool.js';

/** Gathers the commands of one turn of the event loop into one message. */
const commandsTo = (thread) => {
  const batch = [];
  const flush = () => thread.postMessage(batch.splice(0));
  return (...command) => {
    if (batch.push(command) === 1) setImmediate(flush);
  };
};

/**
 * Starts the audio thread. An error on that thread is left uncaught, since a
 * server that answers calls with no audio is worse than one that restarts.
 *
 * @param {object} options
 * @param {string} options.host the IPv4 address to bind
 * @param {string} [options.publicAddress] the address to put in SDP
 * @param {{from: number, to: number}} options.ports
 * @param {BlockList} [options.allowed] hosts that may send audio without being in the SDP
 * @param {{quietMs: number, helloPauseMs: number, machineTalkMs: number,
 *   noAudioMs: number, beepEveryMs: number}} options.timings
 */
const startMedia = async ({
  host,
  publicAddress = host,
  ports,
  allowed = new BlockList(),
  timings,
}) => {
  const thread = new Worker(new URL('./audioThread.js', import.meta.url), {
    workerData: {host, ports, allowed, timings},
    execArgv: [],
    // Each packet leaves a buffer behind; collecting often keeps the pauses short.
    resourceLimits: {maxYoungGenerationSizeMb: 6},
  });
  const exited = new Promise((resolve) => thread.once('exit', resolve));
  const send = commandsTo(thread);
  let isStopped = false;
  const tell = (...command) => isStopped || send(...command);
  const pool = new PortPool(tell);
  const legs = new Map();

  thread.on('message', ({bound, port, event, value}) => {
    if (bound) pool.add(bound);
    else legs.get(port)?.emit(event, value);
  });

  /** Rejects when no port is free. */
  const openLeg = async () => {
    if (isStopped) throw new Error('Audio has stopped');
    const port = await pool.take();
    const onClose = ({hasStream}) => {
      legs.delete(port);
      if (hasStream) tell('close', port);
      else pool.giveBack(port);
    };
    const leg = new Leg({address: publicAddress, port, tell, onClose});
    legs.set(port, leg);
    return leg;
  };

  // Not terminate(): Node aborts the process if that meets an arriving packet.
  const stop = async () => {
    tell('stop');
    isStopped = true;
    pool.refuseWaiting('Audio has stopped');
    for (const leg of legs.values()) leg.close();
    await exited;
  };

  // Fills the pool, and shows a bad host or range now rather than at a call.
  try {
    (await openLeg()).close();
  } catch (error) {
    await stop();
    throw new OperatorError(
      `No audio port could be opened: ${error.message}. Check BUZZER_RTP_PORTS.`,
    );
  }

  return {
    openLeg,
    allow: (addresses) => tell('allow', addresses),
    status: () => ({legs: legs.size}),
    stop,
  };
};

export {startMedia};
