/** A fault that the operator can fix. The command line prints its message without a stack. */
class OperatorError extends Error {
  name = 'OperatorError';
}

/** A setting that is wrong in itself, so that starting again cannot help. */
class SettingError extends OperatorError {}

export {OperatorError, SettingError};
