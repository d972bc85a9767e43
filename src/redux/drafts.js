import {createSlice} from '@reduxjs/toolkit';

import {signedOut} from './session';

const initialState = {newUnit: null, managerEmails: {}};

/** Text that the user typed and the server does not hold. It outlives a restart, but not a sign-out. */
const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored: (state, {payload}) => payload,
    newUnitDrafted: (state, {payload: values}) => {
      state.newUnit = values;
    },
    managerEmailDrafted: (state, {payload: {phoneNumber, email}}) => {
      state.managerEmails[phoneNumber] = email;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

const {draftsRestored, newUnitDrafted, managerEmailDrafted} = drafts.actions;

export {drafts, draftsRestored, managerEmailDrafted, newUnitDrafted};
