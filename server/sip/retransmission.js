// RFC 3261, 17.1.1.1 and 17.1.2.2.
const FIRST_GAP_MS = 500;
const LONGEST_GAP_MS = 4000;
const TIMEOUT_MS = 64 * FIRST_GAP_MS;

/** Calls `resend` at doubling gaps, then `giveUp` after 32 s. Returns a function that stops it. */
function retransmit(resend, giveUp, firstGapMs = FIRST_GAP_MS) {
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
  wait(firstGapMs, TIMEOUT_MS);
  return () => clearTimeout(timer);
}

export {LONGEST_GAP_MS, retransmit, TIMEOUT_MS};
