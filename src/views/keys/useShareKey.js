import {useTranslation} from 'react-i18next';

import useToast from '../../hooks/useToast';
import {shareLink} from '../../native/share';

/** Returns a function that hands a key's link to the share sheet. */
const useShareKey = (unit) => {
  const {t} = useTranslation();
  const showToast = useToast();

  return async ({url}) => {
    try {
      const result = await shareLink({
        title: t('keys.share.title', {unit: unit.label}),
        message: t('keys.share.message', {unit: unit.label}),
        url,
      });
      if (result === 'copied') {
        showToast(t('keys.share.copied'));
      }
    } catch {
      showToast(t('keys.share.failed'));
    }
  };
};

export default useShareKey;
