import {SAMPLES_PER_MS} from './g711.js';
import {levelOf} from './tones.js';

// About -41 dB of full scale: above a line's hiss, below a soft voice.
const SPEECH_LEVEL = 300;
// Less sound than this is the click of picking up, not a word.
const SHORTEST_WORD_MS = 80;
// Of the talk that makes a machine, a hello takes no more than this.
const HELLO_SHARE = 2 / 3;

/**
 * Tells a person from a voicemail by an answer's first sound. A person says a
 * short hello and waits, or says nothing; a greeting talks on.
 */
class Judge {
  /** @type {'person' | 'machine' | null} */
  verdict = null;

  #timings;
  #startedAt;
  #heardAt;
  #soundMs = 0;
  #talkMs = 0;
  #pauseMs = 0;

  /** @param {{quietMs: number, helloPauseMs: number, machineTalkMs: number}} timings */
  constructor(timings, now) {
    this.#timings = timings;
    this.#startedAt = now;
    this.#heardAt = now;
  }

  hear(samples, now) {
    const ms = samples.length / SAMPLES_PER_MS;
    this.#heardAt = now;
    if (levelOf(samples) >= SPEECH_LEVEL) {
      this.#soundMs += ms;
      this.#talkMs += this.#pauseMs + ms;
      this.#pauseMs = 0;
      if (this.#talkMs > this.#timings.machineTalkMs) {
        this.verdict ??= 'machine';
      }
    } else if (this.#soundMs > 0) {
      this.#pauseMs += ms;
      if (this.#pauseMs >= this.#pauseNeeded()) this.#endTalk();
    }
  }

  tick(now) {
    const {quietMs, helloPauseMs} = this.#timings;
    // Some phones send nothing while quiet. A hiccup of the network looks the
    // same, so a pause with no packets must last twice as long.
    if (now - this.#heardAt >= 2 * helloPauseMs) this.#endTalk();
    if (this.#soundMs === 0 && now - this.#startedAt >= quietMs) {
      this.verdict ??= 'person';
    }
  }

  // Talk too long for a hello may be a greeting's first sentence, and the
  // breath after that can be as long as a person's pause.
  #pauseNeeded() {
    const {helloPauseMs, machineTalkMs} = this.#timings;
    const isHello = this.#talkMs <= HELLO_SHARE * machineTalkMs;
    return isHello ? helloPauseMs : 2 * helloPauseMs;
  }

  #endTalk() {
    if (this.#soundMs >= SHORTEST_WORD_MS) this.verdict ??= 'person';
    this.#soundMs = this.#talkMs = this.#pauseMs = 0;
  }
}

export {Judge};
