/** Text without its case and accents, for searching and sorting. */
const plainLetters = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export {plainLetters};
