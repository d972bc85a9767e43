import ErrorNotice from './ErrorNotice';

/** The failure of a change that has no form, such as a switch, with a button that sends it again. */
const MutationError = ({mutation: {error, mutate, variables}}) => (
  <ErrorNotice error={error} onRetry={() => mutate(variables)} />
);

export default MutationError;
