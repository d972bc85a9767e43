/** @returns {'en'|'fr'} */
const deviceLanguage = () => {
  const locale =
    globalThis.navigator?.language ??
    Intl.DateTimeFormat().resolvedOptions().locale;
  return /^fr\b/i.test(locale) ? 'fr' : 'en';
};

export {deviceLanguage};
