import {textIn} from '../text/index.js';

const toggleByKind = {
  forwarded_call: 'notifyCall',
  missed_call: 'notifyCall',
  fob_entry: 'notifyFob',
  schedule_entry: 'notifySchedule',
};

/** Each `unit` here is a unit's row with its owner's `language`. A later notification with the same id replaces the earlier one. */
function createNotifications({bus, sessions, pushSender, logger}) {
  async function pushToDevices(ownerId, notification) {
    for (const pushToken of await sessions.pushTokensOf(ownerId)) {
      pushSender.send({pushToken, notification});
    }
  }

  function send(unit, id, body) {
    const notification = {id, unitId: unit.id, title: unit.label, body};
    bus.publish(unit.ownerId, {type: 'notification', notification});
    if (pushSender) {
      pushToDevices(unit.ownerId, notification).catch((err) =>
        logger.warn({err}, 'a push was not sent'),
      );
    }
  }

  function aboutEntry(unit, entry) {
    if (unit[toggleByKind[entry.kind]]) {
      send(
        unit,
        `entry-${entry.id}`,
        textIn(unit.language).entryNotice[entry.outcome](entry),
      );
    }
  }

  const aboutPlan = (unit, notice) =>
    send(unit, `plan-${unit.id}`, textIn(unit.language).planNotice[notice]);

  return {aboutEntry, aboutPlan};
}

export {createNotifications};
