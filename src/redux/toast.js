import {createSlice} from '@reduxjs/toolkit';

import {signedOut} from './session';

const toast = createSlice({
  name: 'toast',
  initialState: {text: '', visible: false},
  reducers: {
    toastShown: (state, {payload: text}) => ({text, visible: true}),
    toastDismissed: (state) => ({...state, visible: false}),
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, () => ({text: '', visible: false})),
});

const {toastShown, toastDismissed} = toast.actions;

export {toast, toastDismissed, toastShown};
