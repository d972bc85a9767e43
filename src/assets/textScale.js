/** Phones apply the system's text size themselves. */
const textScale = 1;

export {textScale};
