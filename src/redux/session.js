import {createSlice} from '@reduxjs/toolkit';

const session = createSlice({
  name: 'session',
  initialState: {token: null, expired: false, typedEmail: ''},
  reducers: {
    signedIn: (state, {payload: token}) => ({
      token,
      expired: false,
      typedEmail: '',
    }),
    signedOut: (state, {payload}) => ({
      token: null,
      expired: payload?.expired ?? false,
      typedEmail: '',
    }),
    // Carries the address between Sign up, Sign in and Forgot password.
    emailTyped: (state, {payload: email}) => ({...state, typedEmail: email}),
  },
});

const {signedIn, signedOut, emailTyped} = session.actions;
const selectToken = (state) => state.session.token;
const selectSignedIn = (state) => selectToken(state) !== null;

export {emailTyped, selectSignedIn, selectToken, session, signedIn, signedOut};
