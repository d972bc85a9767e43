import {createSlice} from '@reduxjs/toolkit';

const connection = createSlice({
  name: 'connection',
  initialState: {online: true, serverReachable: true},
  reducers: {
    networkChanged: (state, {payload: online}) => {
      state.online = online;
    },
    reachabilityChanged: (state, {payload: reachable}) => {
      state.serverReachable = reachable;
    },
  },
});

const {networkChanged, reachabilityChanged} = connection.actions;

/** @returns {'offline'|'unreachable'|null} */
const selectConnectionProblem = ({connection: {online, serverReachable}}) => {
  if (!online) {
    return 'offline';
  }
  return serverReachable ? null : 'unreachable';
};

export {
  connection,
  networkChanged,
  reachabilityChanged,
  selectConnectionProblem,
};
