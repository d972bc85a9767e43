const MODES = ['normal', 'busy', 'voicemail'];
const VOICEMAIL_ANSWER_MS = 800;

/** A resident's phone. It takes one call at a time. */
class PracticePhone {
  mode = 'normal';
  /** @type {import('./line.js').Line | undefined} its current or last call */
  line;
  #number;
  #onChange;
  #callerId = null;
  #rings = 0;
  #isVoicemail = false;

  constructor(number, onChange) {
    this.#number = number;
    this.#onChange = onChange;
  }

  get status() {
    const status = this.line?.status ?? 'ended';
    if (status === 'ended') return 'idle';
    return this.#isVoicemail ? 'voicemail' : status;
  }

  state() {
    const heard = this.line?.handset.heard;
    return {
      number: this.#number,
      mode: this.mode,
      status: this.status,
      callerId: this.#callerId,
      rings: this.#rings,
      hearsSound: heard?.voices.size > 0 || heard?.beeps > 0,
    };
  }

  takeCall(line, callerId) {
    this.#rings += 1;
    if (this.mode === 'busy' || this.status !== 'idle') line.refuse(486);
    else this.#ring(line, callerId);
    this.#onChange();
  }

  #ring(line, callerId) {
    this.line = line;
    this.#callerId = callerId;
    this.#isVoicemail = this.mode === 'voicemail';
    line.on('change', this.#onChange);
    line.handset.once('voice', this.#onChange).once('beep', this.#onChange);
    line.ring();
    if (!this.#isVoicemail) return;
    const timer = setTimeout(() => line.answer('talk'), VOICEMAIL_ANSWER_MS);
    line.once('change', () => clearTimeout(timer));
  }
}

export {MODES, PracticePhone};
