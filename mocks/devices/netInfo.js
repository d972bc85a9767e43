const listeners = new Set();
let isConnected = true;

/** Turns airplane mode on (false) or off (true). */
const setConnected = (connected) => {
  isConnected = connected;
  listeners.forEach((listener) => listener({isConnected}));
};

const addEventListener = (listener) => {
  listeners.add(listener);
  listener({isConnected});
  return () => listeners.delete(listener);
};

export {setConnected};
export default {configure: () => {}, addEventListener};
