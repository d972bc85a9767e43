const EVENTS = ['online', 'offline'];

const onConnectivityChange = (listener) => {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () =>
    EVENTS.forEach((event) => window.removeEventListener(event, report));
};

export {onConnectivityChange};
