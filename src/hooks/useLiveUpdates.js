import {useEffect} from 'react';

import {connectEvents, onServerEvent} from '../api/events';
import {applyServerEvent} from '../api/liveUpdates';
import useReadOnly from './useReadOnly';

const useLiveUpdates = (token) => {
  const disconnected = useReadOnly();

  useEffect(() => onServerEvent(applyServerEvent), []);

  useEffect(
    () => (disconnected ? undefined : connectEvents(token)),
    [token, disconnected],
  );
};

export default useLiveUpdates;
