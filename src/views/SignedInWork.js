import useLanguageSync from '../hooks/useLanguageSync';
import useLiveUpdates from '../hooks/useLiveUpdates';

/** What runs in the background for as long as one token lasts. It draws nothing. */
const SignedInWork = ({token}) => {
  useLiveUpdates(token);
  useLanguageSync();
  return null;
};

export default SignedInWork;
