import {useTranslation} from 'react-i18next';

import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import useReadOnly from '../../hooks/useReadOnly';

/** Scrolling loads older entries by itself. The button serves keyboards, screen readers and retries. */
const LogFooter = ({log}) => {
  const {t} = useTranslation();
  const disconnected = useReadOnly();

  return log.isFetchNextPageError && !log.isFetching && !disconnected ? (
    <ErrorNotice error={log.error} onRetry={log.fetchNextPage} />
  ) : (
    <Button
      kind="plain"
      label={t('log.older')}
      disabled={disconnected}
      busy={log.isFetching}
      onPress={log.fetchNextPage}
    />
  );
};

export default LogFooter;
