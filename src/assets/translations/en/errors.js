import {problemMessages} from '../../../../rules/problems';

const errors = {
  ...problemMessages,
  area_code_invalid: 'Choose an area code.',
  offline: 'You are offline. This will load when you are back.',
  unreachable: 'The server cannot be reached. Check your connection.',
  timeout: 'The server is taking too long to answer.',
  unexpected: 'Something went wrong. Try again.',
  store_refused: 'The payment was refused, and you were not charged.',
  store_timeout:
    'The store did not answer. Try again: you will not be charged twice.',
};

export default errors;
