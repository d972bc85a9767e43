/** The server's only source of wall-clock time, in ms. */
const now = () => Date.now();

const toIso = (ms) => (ms === null ? null : new Date(ms).toISOString());

export {now, toIso};
