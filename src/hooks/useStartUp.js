import {useEffect, useLayoutEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {restoreSession} from '../api/session';
import {i18n} from '../assets/i18n';
import {keepStateSaved} from '../redux/savedState';

let restored;

/** Loads what the last run left on the device, and is true once screens can show it. */
const useStartUp = () => {
  const [ready, setReady] = useState(false);
  const language = useSelector((state) => state.language);

  useEffect(() => {
    restored ??= Promise.all([keepStateSaved(), restoreSession()]);
    restored.then(() => setReady(true));
  }, []);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return ready;
};

export default useStartUp;
