import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {useAccount, useChangeAccount} from '../api/account';
import useReadOnly from './useReadOnly';

/** Tells the server the app's language, which it needs for notifications and mail. */
const useLanguageSync = () => {
  const language = useSelector((state) => state.language);
  const known = useAccount().data?.language;
  const readOnly = useReadOnly();
  const {mutate} = useChangeAccount();

  useEffect(() => {
    if (known && known !== language && !readOnly) {
      mutate({language});
    }
  }, [known, language, readOnly, mutate]);
};

export default useLanguageSync;
