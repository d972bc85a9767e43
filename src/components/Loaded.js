import {useTranslation} from 'react-i18next';

import useProblemText from '../hooks/useProblemText';
import EmptyState from './EmptyState';
import Loading from './Loading';
import RefreshError from './RefreshError';

/** Calls `children` with the query's data, cached or fresh. Until there is some, it shows why not. */
const Loaded = ({query, children}) => {
  const {t} = useTranslation();
  const problemText = useProblemText();
  const {data, error, isPaused, isFetching, refetch} = query;

  if (data !== undefined) {
    return (
      <>
        <RefreshError query={query} />
        {children(data)}
      </>
    );
  }
  if (isFetching || !(error || isPaused)) {
    return <Loading />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="neutral"
      title={t('common.loadFailed')}
      text={problemText(isPaused ? 'offline' : error.code)}
      action={!isPaused && {label: t('common.retry'), onPress: refetch}}
    />
  );
};

export default Loaded;
