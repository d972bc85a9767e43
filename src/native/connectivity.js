import NetInfo from '@react-native-community/netinfo';

// The app learns from its own requests whether the server can be reached, so
// the library's check, which calls an outside host, stays off.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls the listener now and at each change. Returns a function that stops it. */
const onConnectivityChange = (listener) =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));

export {onConnectivityChange};
