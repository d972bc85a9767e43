/** A fault that the operator can fix. The command line prints its message without a stack. */
class OperatorError extends Error {
  name = 'OperatorError';
}

export {OperatorError};
