import {useDispatch} from 'react-redux';

import {toastShown} from '../redux/toast';

/** Returns a function that shows a short confirmation at the foot of the screen. */
const useToast = () => {
  const dispatch = useDispatch();
  return (text) => dispatch(toastShown(text));
};

export default useToast;
