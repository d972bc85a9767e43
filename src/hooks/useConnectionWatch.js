import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {probeServer} from '../api/config';
import {onConnectivityChange} from '../native/connectivity';
import {networkChanged, selectConnectionProblem} from '../redux/connection';

const probeEveryMs = 3000;

/** Follows the network and the app's focus, and keeps asking a lost server whether it is back. */
const useConnectionWatch = () => {
  const dispatch = useDispatch();
  const unreachable = useSelector(selectConnectionProblem) === 'unreachable';

  useEffect(
    () =>
      onConnectivityChange((online) => {
        onlineManager.setOnline(online);
        dispatch(networkChanged(online));
      }),
    [dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!unreachable) {
      return undefined;
    }
    probeServer();
    const timer = setInterval(probeServer, probeEveryMs);
    return () => clearInterval(timer);
  }, [unreachable]);
};

export default useConnectionWatch;
