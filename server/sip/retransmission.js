// RFC 3261, 17.1.1.1 and 17.1.2.2.
const FIRST_GAP_MS = 500;
const LONGEST_GAP_MS = 4000;
const TIMEOUT_MS = 64 * FIRST_GAP_MS;

/** Calls `resend` at doubling gaps, then `giveUp` after 32 s. Returns a function that stops it. */
function retransmit(resend, giveUp) {
  let timer;
  const wait = (gapMs, leftMs) => {
    if (gapMs >= leftMs) {
      timer = setTimeout(giveUp, leftMs);
      return;
    }
    timer = setTimeout(() => {
      wait(Math.min(gapMs * 2, LONGEST_GAP_MS), leftMs - gapMs);
      resend();
    }, gapMs);
  };
  wait(FIRST_GAP_MS, TIMEOUT_MS);
  return () => clearTimeout(timer);
}

/** Calls `giveUp` after 32 s. Returns a function that stops it. */
function afterTimeout(giveUp) {
  const timer = setTimeout(giveUp, TIMEOUT_MS);
  return () => clearTimeout(timer);
}

export {afterTimeout, retransmit};
