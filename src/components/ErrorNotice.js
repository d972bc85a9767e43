import {useTranslation} from 'react-i18next';

import useProblemText from '../hooks/useProblemText';
import Notice from './Notice';

/** Says why a request failed, or nothing when `error` is empty. It offers `onRetry` unless the server refused. */
const ErrorNotice = ({error, onRetry}) => {
  const {t} = useTranslation();
  const problemText = useProblemText();
  if (!error) {
    return null;
  }

  const refused = error.status < 500;
  return (
    <Notice
      tone="danger"
      text={problemText(error.code)}
      action={
        onRetry &&
        !refused && {edits: true, label: t('common.retry'), onPress: onRetry}
      }
    />
  );
};

export default ErrorNotice;
