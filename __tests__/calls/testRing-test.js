import assert from 'node:assert/strict';
import {describe} from 'node:test';
import {callTest, eventually, reaches} from '../support/phoneNetwork.js';

async function ringFirstPhone(scene) {
  const {items} = await scene.api('get', '/phones');
  await scene.api('post', `/phones/${items[0].id}/ring`);
  await eventually(() => assert.equal(scene.lines.length, 1));
  return scene.lines[0];
}

describe('Ring this phone', {concurrency: 4}, () => {
  callTest(
    'rings that phone alone from the unit’s number, and beeps at the person who answers',
    {phones: [{confirmAnswer: true}, {}]},
    async (scene) => {
      const phone = await ringFirstPhone(scene);
      phone.answer();
      await reaches(phone, 'ended');

      assert.equal(phone.callerId, scene.unit.phoneNumber);
      assert.ok(phone.handset.heard.beeps > 0);
      await scene.expectPhoneResults('answered', null);
      await scene.expectLog();
    },
  );

  for (const [result, act, timings] of [
    ['voicemail', (phone) => phone.answer('talk')],
    ['refused', (phone) => phone.refuse(603)],
    ['no_answer', () => {}, {ringMs: 2000}],
  ]) {
    callTest(`reports ${result}`, {phones: 1, timings}, async (scene) => {
      const phone = await ringFirstPhone(scene);
      act(phone);
      await reaches(phone, 'ended');
      await scene.expectPhoneResults(result);
    });
  }

  callTest(
    'a phone that forwards the test back to the unit rings nobody else',
    {},
    async (scene) => {
      const {callerId} = await ringFirstPhone(scene);
      await scene.expectRefusal(486, {callerId});
      assert.equal(scene.lines.length, 1);
    },
  );
});
