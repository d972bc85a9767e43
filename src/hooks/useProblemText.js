import {useTranslation} from 'react-i18next';

/** Returns a function from a problem code to its sentence; a code that we don't know gets a general one. */
const useProblemText = () => {
  const {t} = useTranslation();
  return (code) => t([`errors.${code}`, 'errors.unexpected']);
};

export default useProblemText;
