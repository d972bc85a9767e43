import assert from 'node:assert/strict';
import {HOST, freePort, launch, needPeer, newFolder} from './launch.js';

const {path, skip: skipSipp} = needPeer('sipp', 'sip-tester');

const toXml = (steps) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<scenario name="scenario">',
    ...steps.flat(Infinity),
    '</scenario>',
  ].join('\n');

/**
 * Runs SIPp, as a caller if it has a `target` and otherwise as the one called.
 *
 * @param {object} options
 * @param {string[]} options.steps the scenario, from sippSteps.js
 * @param {{host: string, port: number}} [options.target]
 * @param {string[]} [options.numbers] what `[field0]` is in each call, in turn
 * @param {number} [options.calls] how many calls it makes or takes
 * @param {(string | number)[]} [options.args] more for its command line
 */
const startSipp = async ({
  steps,
  target,
  numbers = ['-'],
  calls = 1,
  port = freePort(),
  args = [],
  seconds,
}) => {
  const folder = newFolder({
    'scenario.xml': toXml(steps),
    'numbers.csv': ['SEQUENTIAL', ...numbers, ''].join('\n'),
  });
  const sipp = launch(
    path,
    [
      ...(target ? [`${target.host}:${target.port}`] : []),
      ...['-sf', 'scenario.xml', '-inf', 'numbers.csv', '-m', calls],
      ...['-i', HOST, '-p', port, '-bind_local', '-nostdin'],
      ...['-mi', HOST, '-mp', freePort(), '-ci', HOST, '-cp', freePort()],
      ...args,
    ],
    {folder, seconds},
  );
  if (!target) await sipp.untilListening(port);

  return {
    ...sipp,
    port,
    /** Waits for the last call, and fails unless each went as the steps say. */
    assertPassed: async () => assert.equal(await sipp.exited, 0, sipp.output()),
  };
};

export {skipSipp, startSipp};
