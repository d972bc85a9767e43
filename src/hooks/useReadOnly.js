import {useSelector} from 'react-redux';

import {selectConnectionProblem} from '../redux/connection';

/** True while the device is offline or the server cannot be reached. */
const useReadOnly = () => useSelector(selectConnectionProblem) !== null;

export default useReadOnly;
