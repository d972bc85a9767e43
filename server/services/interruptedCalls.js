/** Closes the log entries of calls whose server went away. */
function createInterruptedCalls({db, serverId}) {
  const closeAll = () =>
    db('entries')
      .whereNotNull('liveOn')
      .whereNot({liveOn: serverId})
      .update({liveOn: null, outcome: 'interrupted'});

  return {closeAll};
}

export {createInterruptedCalls};
