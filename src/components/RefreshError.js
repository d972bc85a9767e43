import ErrorNotice from './ErrorNotice';

/** Why the data on show may be old. The connection banner already explains a server that cannot be reached. */
const RefreshError = ({query: {error, isFetching, refetch}}) =>
  !isFetching &&
  error?.code !== 'unreachable' && (
    <ErrorNotice error={error} onRetry={refetch} />
  );

export default RefreshError;
