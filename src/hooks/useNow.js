import {useEffect, useState} from 'react';

const minute = 60_000;

/** The time in ms, renewed each minute, so that "today" turns over on an open screen. */
const useNow = () => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), minute);
    return () => clearInterval(timer);
  }, []);
  return now;
};

export default useNow;
