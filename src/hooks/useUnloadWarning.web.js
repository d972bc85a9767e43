import {useEffect} from 'react';

const useUnloadWarning = (active) => {
  useEffect(() => {
    if (!active) {
      return undefined;
    }
    const listener = (event) => event.preventDefault();
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
  }, [active]);
};

export default useUnloadWarning;
