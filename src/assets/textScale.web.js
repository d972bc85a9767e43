const defaultRootSize = 16;
const rootSize = parseFloat(
  getComputedStyle(document.documentElement).fontSize,
);

/** React Native sizes are pixels, which ignore the browser's text size unless we apply it. */
const textScale = Math.min(rootSize / defaultRootSize, 2);

export {textScale};
